import Baby from 'lucide-react-native/icons/baby';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';

const EMERGENCY_SIGNS = [
  { glyph: Wind, title: 'Trouble breathing' },
  { glyph: Baby, title: 'Swollen lips or tongue' },
  { glyph: Moon, title: 'Floppy or hard to wake' },
  { glyph: Droplet, title: 'Green or bloody vomit' },
  { glyph: Thermometer, title: 'Fever under 3 months old', subtitle: '38 °C (100.4 °F) or higher' },
];

export function EmergencySignList(): ReactNode {
  return (
    <RowGroup>
      {EMERGENCY_SIGNS.map(({ glyph, title, subtitle }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile glyph={glyph} tone="rose" size={36} />}
        />
      ))}
    </RowGroup>
  );
}
