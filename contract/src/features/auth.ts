import { object, string, type StringSchema } from 'yup';
import { defineEndpoint } from '../core/endpoint';
import { LOCALES } from '../core/fields';
import { foldName } from '../core/text';
import { userSchema } from './profiles';

export const CODE_LIFETIME_MINUTES = 10;

// The local part may have dots anywhere, as old Japanese carrier addresses do.
const EMAIL_PATTERN =
  /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@(?:[a-z0-9-]{1,63}\.){1,8}[a-z][a-z0-9-]{1,62}$/;
// A Japanese keyboard types ー for the hyphen key and 。 for the period key.
const HYPHEN_PATTERN = /[-ー‐-―−]/g;

export function normalizeEmail(email: string): string {
  return foldName(email).replace(HYPHEN_PATTERN, '-').replaceAll('。', '.');
}

export function normalizeCode(code: string): string {
  return foldName(code).replace(HYPHEN_PATTERN, '');
}

function defineNormalizedString(normalize: (text: string) => string): StringSchema {
  // A transform runs before the type check, so `value` can be null or an object.
  return string().transform((value: unknown) =>
    typeof value === 'string' ? normalize(value) : value,
  );
}

export const emailFormSchema = object({
  email: defineNormalizedString(normalizeEmail)
    .required()
    .max(254)
    .matches(EMAIL_PATTERN, { excludeEmptyString: true }),
});

export const authEndpoints = {
  sendCode: defineEndpoint({
    method: 'POST',
    path: '/auth/otp/send',
    summary: 'E-mail a one-time code',
    access: 'guest',
    input: emailFormSchema.shape({ locale: string().oneOf(LOCALES) }),
  }),
  verifyCode: defineEndpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Exchange a one-time code for a token',
    access: 'guest',
    input: emailFormSchema.shape({
      code: defineNormalizedString(normalizeCode).max(64).required(),
    }),
    response: object({
      token: string().required(),
      /** Null until the account has a profile. */
      user: userSchema.nullable().defined(),
    }),
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token and close its sockets',
    access: 'account',
  }),
};
