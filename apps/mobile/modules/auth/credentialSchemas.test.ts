import { emailFormSchema, signInFormSchema, signUpFormSchema } from './credentialSchemas';

it.each([' Ana@Example.com ', 'ANA@EXAMPLE.COM', 'ana@example.com\u00a0\n'])(
  'normalizes the email %j',
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: 'ana@example.com' });
  },
);

it.each(['ana', 'ana@example', 'ana @example.com', 'ana@example,com', 'ana@@example.com'])(
  'rejects the email %j with an example',
  (email) => {
    const { error } = emailFormSchema.safeParse({ email });

    expect(error.issues[0].message).toBe('Enter an address like name@example.com.');
  },
);

it('keeps the spaces of a password', () => {
  const credentials = { email: 'ana@example.com', password: ' two words ' };

  expect(signUpFormSchema.parse(credentials)).toEqual(credentials);
});

it('applies no minimum password length at sign-in', () => {
  const result = signInFormSchema.safeParse({ email: 'ana@example.com', password: 'short' });

  expect(result.success).toBe(true);
});
