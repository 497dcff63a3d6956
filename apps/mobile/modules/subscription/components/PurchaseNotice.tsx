import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';

const NOTICES = {
  verifying: { tone: 'slate', glyph: Clock, title: 'Confirming your purchase…' },
  active: { tone: 'green', glyph: CircleCheck, title: 'Pro is active. Thank you!' },
  expired: { tone: 'slate', glyph: Info, title: 'That subscription has ended' },
  unverified: {
    tone: 'amber',
    glyph: Clock,
    title: 'Your purchase isn’t confirmed yet',
    message: 'Your receipt is saved. Trying again won’t charge you twice.',
  },
  refused: {
    tone: 'rose',
    glyph: CircleAlert,
    title: 'We couldn’t confirm this purchase',
    message: 'It may have ended or belong to another account. Your receipt is saved.',
  },
  nothingToRestore: {
    tone: 'slate',
    glyph: Info,
    title: 'No purchase to restore',
    message: 'Check that this phone uses the store account that bought Pro.',
  },
  storeFailed: {
    tone: 'rose',
    glyph: CircleAlert,
    title: 'The store didn’t answer',
    message: 'Check your connection and try again.',
  },
  unavailable: {
    tone: 'slate',
    glyph: Info,
    title: 'Purchases aren’t available right now',
    message: 'Logging and Insights keep working as usual.',
  },
} satisfies Record<string, ComponentProps<typeof Notice>>;

export type PurchaseNoticeKind = keyof typeof NOTICES;

interface PurchaseNoticeProps {
  kind: PurchaseNoticeKind;
}

export function PurchaseNotice({ kind }: PurchaseNoticeProps): ReactNode {
  return <Notice role="alert" {...NOTICES[kind]} />;
}
