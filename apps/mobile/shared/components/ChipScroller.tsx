import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipScrollerProps {
  children: ReactNode;
}

/** One row of chips that scrolls out to the edges of a page with the standard padding. */
export function ChipScroller({ children }: ChipScrollerProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
