import { z } from 'zod';

import { EMAIL_MAX_LENGTH, PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@/domain/limits';
import { buildTextSchema } from '@/shared/forms/schemas';

// Only the shape is checked here: the server decides which addresses are valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const emailSchema = buildTextSchema(EMAIL_MAX_LENGTH, 'Enter your email address.')
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Enter an address like name@example.com.');

const passwordSchema = z
  .string()
  .max(PASSWORD_MAX_LENGTH, `Keep this to ${PASSWORD_MAX_LENGTH} characters or fewer.`);

export const emailFormSchema = z.object({ email: emailSchema });

export const newPasswordFormSchema = z.object({
  password: passwordSchema.min(
    PASSWORD_MIN_LENGTH,
    `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
  ),
});

export const signUpFormSchema = emailFormSchema.extend(newPasswordFormSchema.shape);

export const signInFormSchema = emailFormSchema.extend({
  password: passwordSchema.min(1, 'Enter your password.'),
});
