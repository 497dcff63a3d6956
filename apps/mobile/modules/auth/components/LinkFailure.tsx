import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ApiError, useSession } from '@/data';
import { LINK_LIFETIME_MINUTES } from '@/domain/limits';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import type { MascotPose } from '@/shared/components/Mascot';
import { formatActionError } from '@/shared/format/errors';

import { useSessionStage } from '../hooks/useSessionStage';

interface Refusal {
  pose: MascotPose;
  title: string;
  message: string;
}

const INVALID_LINK: Refusal = {
  pose: 'worried',
  title: 'This link doesn’t work',
  message: 'Part of it may have been cut off in the email.',
};

const REFUSALS_BY_CODE: Partial<Record<string, Refusal>> = {
  link_expired: {
    pose: 'asleep',
    title: 'This link has expired',
    message: `Links work for ${LINK_LIFETIME_MINUTES} minutes, to keep your diary private.`,
  },
  link_used: {
    pose: 'search',
    title: 'This link was already used',
    message: 'Each link works once, to keep your diary private.',
  },
  link_invalid: INVALID_LINK,
  invalid: INVALID_LINK,
};

interface LinkFailureProps {
  error: Error;
  onRetry: () => void;
  onExit: () => void;
}

export function LinkFailure({ error, onRetry, onExit }: LinkFailureProps): ReactNode {
  const stage = useSessionStage();
  const { account } = useSession();
  const refusal = error instanceof ApiError ? REFUSALS_BY_CODE[error.code] : undefined;

  if (!refusal) {
    return (
      <EmptyState
        pose="offline"
        title="Couldn’t check your link"
        message={formatActionError(error)}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (stage === 'signedOut') {
    return (
      <EmptyState {...refusal}>
        <Button label="Get a new link" onPress={() => router.replace('/sign-in-link')} />
      </EmptyState>
    );
  }
  const hint = account?.isEmailConfirmed ? '' : ' You can send a new link from Settings.';
  return (
    <EmptyState {...refusal} message={`${refusal.message} You’re still signed in.${hint}`}>
      <Button label="Continue" onPress={onExit} />
    </EmptyState>
  );
}
