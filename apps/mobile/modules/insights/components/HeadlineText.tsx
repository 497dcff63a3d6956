import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';

// Smaller than a page title, because a headline is a whole sentence.
const HEADLINE_STYLE = { fontSize: 24, lineHeight: 31 };

interface HeadlineTextProps {
  text: string;
}

export function HeadlineText({ text }: HeadlineTextProps): ReactNode {
  return (
    <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={HEADLINE_STYLE}>
      {text}
    </AppText>
  );
}
