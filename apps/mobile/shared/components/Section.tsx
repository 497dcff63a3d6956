import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/shared/forms/FieldError';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A few words beside the title, such as "up to 4". */
  annotation?: string;
  description?: string;
  error?: string;
  children: ReactNode;
}

/** A titled part of a page or a form. */
export function Section({
  title,
  annotation,
  description,
  error,
  children,
}: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText role="heading" variant="section" className="shrink">
            {title}
          </AppText>
          {annotation ? <AppText variant="secondary">{annotation}</AppText> : null}
        </View>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}
