import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollFade } from './ScrollFade';

/** Leaves room under the focused field for its error or its suggestions. */
const FOCUSED_FIELD_MARGIN_PX = 80;

interface StackPageProps extends ScreenHeaderProps {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen that opens above the tabs. */
export function StackPage({
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: StackPageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN_PX}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-5 px-4 pb-6 pt-2">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="gap-2 bg-surface px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ScrollFade height={16} bottom="100%" />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
