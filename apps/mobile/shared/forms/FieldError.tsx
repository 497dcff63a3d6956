import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon glyph={CircleAlert} color="rose" size={16} />
      </View>
      <AppText variant="secondary" color="rose" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
