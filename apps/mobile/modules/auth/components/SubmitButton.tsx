import type { ReactNode } from 'react';

import { hasErrorCode } from '@/data';
import { Button } from '@/shared/components/Button';
import { ErrorNotice } from '@/shared/components/Notice';
import { formatActionError } from '@/shared/format/errors';

import type { FormRequest } from '../hooks/useFormRequest';
import { SlowRequestNotice } from './SlowRequestNotice';

interface SubmitButtonProps {
  label: string;
  request: FormRequest;
  variant?: 'primary' | 'secondary';
}

/** The button that sends `request`, under the reason why it is slow or has failed. */
export function SubmitButton({ label, request, variant }: SubmitButtonProps): ReactNode {
  const { submit, isPending, error } = request;
  const isUnreachable = hasErrorCode(error, 'unreachable');
  return (
    <>
      {isPending && <SlowRequestNotice />}
      {error && <ErrorNotice message={formatActionError(error)} />}
      <Button
        label={isUnreachable ? 'Try again' : label}
        variant={variant}
        isLoading={isPending}
        onPress={submit}
      />
    </>
  );
}
