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
        const tone = findings.find(({ triggerId }) => triggerId === matches[0]?.triggerId)?.trigger
          .tone;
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
