import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { MascotDisc, type MascotPose } from './Mascot';

interface MascotCardProps {
  pose: MascotPose;
  title: string;
  message: string;
}

/** A short note with the mascot beside it, where an `EmptyState` would take too much height. */
export function MascotCard({ pose, title, message }: MascotCardProps): ReactNode {
  return (
    <Card variant="filled" className="flex-row items-center gap-4">
      <MascotDisc pose={pose} size={76} />
      <View className="flex-1 gap-0.5">
        <AppText variant="section">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </Card>
  );
}
