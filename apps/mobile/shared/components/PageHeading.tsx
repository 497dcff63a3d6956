import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface PageHeadingProps {
  title: string;
  message: string;
}

/** The large question or statement at the top of a page. */
export function PageHeading({ title, message }: PageHeadingProps): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}
