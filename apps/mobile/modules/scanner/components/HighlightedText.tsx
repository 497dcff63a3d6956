import type { ReactNode } from 'react';

import type { TextSegment } from '@/domain/keywords';
import { AppText } from '@/shared/components/AppText';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import type { LabelFinding } from '../hooks/useLabelMatches';

interface HighlightedTextProps {
  segments: TextSegment[];
  findings: LabelFinding[];
}

export function HighlightedText({ segments, findings }: HighlightedTextProps): ReactNode {
  const colors = useColors();
  return (
    <AppText color="textMuted">
      {segments.map(({ text, matches }, index) => {
        // The label's own line breaks rarely fit the width of the screen.
        const flowingText = text.replaceAll('\n', ' ');
        // "Rolled oats" may contain gluten, but it is listed under a custom trigger for oats.
        const match = matches.find(({ presence }) => presence === 'contains') ?? matches[0];
        const tone = findings.find(({ triggerId }) => triggerId === match?.triggerId)?.trigger.tone;
        if (!tone) return flowingText;
        return (
          <AppText
            key={index}
            testID="label-match"
            weight="bold"
            color={tone}
            className="underline"
            style={{ backgroundColor: colors[getSoftColorName(tone)] }}
          >
            {flowingText}
          </AppText>
        );
      })}
    </AppText>
  );
}
