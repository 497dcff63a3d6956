import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface DividedListProps {
  className?: string;
  children: ReactNode;
}

export function DividedList({ className, children }: DividedListProps): ReactNode {
  return (
    <View className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
