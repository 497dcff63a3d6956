import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { createId, useAppData } from '@/data';
import { SUPPORT_MESSAGE_MAX_LENGTH } from '@/domain/limits';
import { useFormRequest, type FormRequest } from '@/modules/auth';
import { buildTextSchema } from '@/shared/forms/schemas';

const supportFormSchema = z.object({
  message: buildTextSchema(SUPPORT_MESSAGE_MAX_LENGTH, 'Tell us how we can help.'),
});

interface SupportForm {
  control: Control<z.infer<typeof supportFormSchema>>;
  request: FormRequest;
  isSent: boolean;
  hasUnsentText: boolean;
}

export function useSupportForm(): SupportForm {
  const { session } = useAppData();
  const [isSent, setIsSent] = useState(false);
  const lastAttemptRef = useRef<{ id: string; message: string }>(null);
  const form = useForm({
    resolver: zodResolver(supportFormSchema),
    defaultValues: { message: '' },
  });
  const { isDirty } = form.formState;

  const request = useFormRequest(form, ['message'], async ({ message }) => {
    // A retry keeps its id, so that it is mailed once. An edited message is a new request.
    if (lastAttemptRef.current?.message !== message) {
      lastAttemptRef.current = { id: createId(), message };
    }
    await session.sendSupportRequest(lastAttemptRef.current);
    setIsSent(true);
  });

  return { control: form.control, request, isSent, hasUnsentText: isDirty && !isSent };
}
