import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScanText from 'lucide-react-native/icons/scan-text';
import Tags from 'lucide-react-native/icons/tags';

import { FREE_CUSTOM_TRIGGERS_MAX_COUNT } from '@/domain/customTriggers';
import type { Tone } from '@/domain/records';
import type { MascotPose } from '@/shared/components/Mascot';
import type { Glyph } from '@/shared/icons/types';

export type ProFeature = 'customTriggers' | 'scanner' | 'export' | 'support';

interface ProFeatureContent {
  name: string;
  benefit: string;
  glyph: Glyph;
  tone: Tone;
  upgradePrompt: { pose: MascotPose; title: string; message: string };
}

export const PRO_FEATURES: Record<ProFeature, ProFeatureContent> = {
  customTriggers: {
    name: 'Unlimited custom triggers',
    benefit: 'Follow every food you wonder about',
    glyph: Tags,
    tone: 'teal',
    upgradePrompt: {
      pose: 'search',
      title: 'Track more triggers with Pro',
      message: `The free plan has room for ${FREE_CUSTOM_TRIGGERS_MAX_COUNT} of your own. Upgrade, or archive those you no longer need.`,
    },
  },
  scanner: {
    name: 'Label scanner',
    benefit: 'Spot hidden ingredients in a photo',
    glyph: ScanText,
    tone: 'lilac',
    upgradePrompt: {
      pose: 'camera',
      title: 'Scan labels with Pro',
      message: 'Spot hidden ingredients in a photo. Tagging by hand is always free.',
    },
  },
  export: {
    name: 'PDF and CSV reports',
    benefit: 'Bring your diary to an appointment',
    glyph: FileText,
    tone: 'blue',
    upgradePrompt: {
      pose: 'welcome',
      title: 'Share reports with Pro',
      message: 'Give your baby’s clinician a clear summary. Insights is always free.',
    },
  },
  support: {
    name: 'Priority support',
    benefit: 'Write to us from the app',
    glyph: LifeBuoy,
    tone: 'amber',
    upgradePrompt: {
      pose: 'welcome',
      title: 'Get priority support with Pro',
      message: 'Write to us from the app, and we’ll answer by email.',
    },
  },
};
