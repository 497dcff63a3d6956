import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

export const Divider = memo(function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
});
