import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCollection } from '@/data';
import { toCalendarDate } from '@/domain/calendar';
import { getFeedingMode } from '@/domain/feedingMode';
import type { Baby } from '@/domain/records';
import { SyncTag } from '@/modules/timeline';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { MascotCard } from '@/shared/components/MascotCard';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackPage } from '@/shared/components/StackPage';
import { Tag } from '@/shared/components/Tag';
import { FEEDING_MODE_LABELS } from '@/shared/diary/labels';
import { formatDateWithYear } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { BabyAvatar } from './BabyAvatar';

interface BabyRowProps {
  baby: Baby;
}

function BabyRow({ baby }: BabyRowProps): ReactNode {
  const mode = getFeedingMode(baby, toCalendarDate(useNow()));
  return (
    <ListRow
      title={baby.name}
      subtitle={`Born ${formatDateWithYear(baby.birthDate)}`}
      leading={<BabyAvatar name={baby.name} size={52} />}
      onPress={() => router.navigate({ pathname: '/baby', params: { id: baby.id } })}
    >
      <View className="flex-row flex-wrap gap-1 pt-1">
        <Tag tone="lilac" label={FEEDING_MODE_LABELS[mode]} />
        <SyncTag recordId={baby.id} />
      </View>
    </ListRow>
  );
}

export function BabyListScreen(): ReactNode {
  const babies = useCollection('babies');
  return (
    <StackPage
      title="Babies"
      footer={<Button label="Add a baby" glyph={Plus} onPress={() => router.navigate('/baby')} />}
    >
      <RowGroup>
        {babies.map((baby) => (
          <BabyRow key={baby.id} baby={baby} />
        ))}
      </RowGroup>
      <MascotCard
        pose="welcome"
        title="Log your meals once"
        message="Each baby gets their own feeds, symptoms and Insights."
      />
    </StackPage>
  );
}
