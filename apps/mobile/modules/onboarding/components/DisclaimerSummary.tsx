import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { PageHeading } from '@/shared/components/PageHeading';
import { RowGroup } from '@/shared/components/RowGroup';
import { DISCLAIMER_TEXT } from '@/shared/diary/labels';

export function DisclaimerSummary(): ReactNode {
  return (
    <>
      <PageHeading title="Clues, not a diagnosis" message={DISCLAIMER_TEXT} />
      <RowGroup>
        <ListRow
          leading={<IconTile glyph={ChartNoAxesColumn} tone="blue" />}
          title="A signal isn’t proof"
          subtitle="It can’t confirm an allergy, or rule one out."
        />
        <ListRow
          leading={<IconTile glyph={Stethoscope} tone="green" />}
          title="Decide together"
          subtitle="Cutting foods can affect your nutrition."
        />
        <ListRow
          leading={<IconTile glyph={Siren} tone="rose" />}
          title="Worried? Don’t wait"
          subtitle="If your baby seems unwell, get care now."
        />
      </RowGroup>
    </>
  );
}
