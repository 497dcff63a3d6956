import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const VARIANT_CLASS_NAMES = { outlined: 'border border-border', filled: 'bg-background' };

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
}

export function Card({ variant = 'outlined', className, ...props }: CardProps): ReactNode {
  return (
    <View
      className={twMerge('gap-3 rounded-card p-4', VARIANT_CLASS_NAMES[variant], className)}
      {...props}
    />
  );
}
