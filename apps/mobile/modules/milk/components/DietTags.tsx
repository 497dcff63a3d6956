import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';

import { useDiary } from '@/data';
import { getBatchDiet } from '@/domain/milk';
import type { Timestamp } from '@/domain/records';
import { AppText } from '@/shared/components/AppText';
import { Tag } from '@/shared/components/Tag';
import { TriggerTag } from '@/shared/diary/TriggerTag';

interface DietTagsProps {
  expressedAt: Timestamp;
}

/** The triggers of the meals in milk expressed at `expressedAt`, for a row that wraps. */
export function DietTags({ expressedAt }: DietTagsProps): ReactNode {
  const { isLogged, triggers } = getBatchDiet(useDiary(), expressedAt);
  if (!isLogged) return <Tag tone="slate" glyph={CircleQuestionMark} label="Diet not logged" />;
  if (triggers.length === 0) return <AppText variant="secondary">No triggers tagged</AppText>;
  return triggers.map((trigger) => <TriggerTag key={trigger.id} trigger={trigger} />);
}
