import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

interface TitledCardProps {
  title: string;
  /** A few words at the trailing edge, such as the unit. */
  annotation?: string;
  children: ReactNode;
}

export function TitledCard({ title, annotation, children }: TitledCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="section" className="shrink">
          {title}
        </AppText>
        {annotation ? <AppText variant="secondary">{annotation}</AppText> : null}
      </View>
      {children}
    </Card>
  );
}
