import { useCollection, useSession } from '@/data';

export type SessionStage = 'signedOut' | 'restoring' | 'onboarding' | 'ready';

/** The first route of each stage. The root navigator allows one stage's routes at a time. */
export const STAGE_PATHS: Record<SessionStage, string> = {
  signedOut: '/welcome',
  restoring: '/restoring',
  onboarding: '/onboarding',
  ready: '/',
};

export function useSessionStage(): SessionStage {
  const { status, account } = useSession();
  const hasBaby = useCollection('babies').length > 0;
  if (status === 'signedIn') {
    return hasBaby && account?.disclaimerAcceptedAt ? 'ready' : 'onboarding';
  }
  return status === 'restoring' ? 'restoring' : 'signedOut';
}
