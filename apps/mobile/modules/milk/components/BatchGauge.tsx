import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isUnfinished, type BatchBalance } from '@/domain/milk';
import { useColors } from '@/shared/theme/ThemeScope';

interface BatchGaugeProps {
  balance: BatchBalance;
}

/** A milk bag filled to the share that remains. Decorative: the volume is stated beside it. */
export function BatchGauge({ balance }: BatchGaugeProps): ReactNode {
  const colors = useColors();
  const hasMilk = isUnfinished(balance);
  const color = hasMilk ? colors.blue : colors.slate;
  const fillPercent = hasMilk ? (100 * balance.remainingMl) / balance.batch.volumeMl : 0;
  return (
    <View
      aria-hidden
      className="h-12 w-11 items-center justify-center rounded-[14px]"
      style={{ backgroundColor: hasMilk ? colors.blueSoft : colors.slateSoft }}
    >
      <View
        className="h-8 w-6 rounded-b-[9px] rounded-t-[3px] border-2"
        style={{ borderColor: color }}
      >
        <View className="mt-[3px] h-0.5" style={{ backgroundColor: color }} />
        <View className="m-0.5 flex-1 justify-end overflow-hidden rounded-b-[5px]">
          <View style={{ height: `${fillPercent}%`, backgroundColor: color }} />
        </View>
      </View>
    </View>
  );
}
