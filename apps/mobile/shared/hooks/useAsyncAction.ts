import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap runs the action once. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  /** Why the last call failed. */
  error: Error | null;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  const run = async (...actionArguments: Arguments): Promise<void> => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (cause) {
      setError(cause instanceof Error ? cause : new Error('The action failed', { cause }));
    }
    isPendingRef.current = false;
    setIsPending(false);
  };

  return { run, isPending, error };
}
