// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

import * as z from 'zod';

export const zAuthProvider = z.enum(['email', 'platform']);

/**
 * An e-mail address. Surrounding whitespace and case are ignored.
 */
export const zEmailAddress = z.string().max(254);

/**
 * The body of every error response.
 */
export const zErrorBody = z.object({
  code: z.string(),
  message: z.string(),
});

/**
 * A wall-clock time in the format HH:mm.
 */
export const zLocalTime = z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/);

/**
 * A new password, taken exactly as typed.
 */
export const zPassword = z.string().min(8).max(256);

export const zTier = z.enum(['free', 'pro']);

/**
 * An IANA time zone name, such as America/New_York.
 */
export const zTimezone = z.string();

export const zLogInRequest = z.object({
  email: zEmailAddress,
  password: z.string(),
  timezone: zTimezone,
});

export const zSignUpRequest = z.object({
  email: zEmailAddress,
  password: zPassword,
  timezone: zTimezone,
});

/**
 * An instant with millisecond precision, in the years 1900 to 2999.
 */
export const zUtcTimestamp = z.iso.datetime({ offset: true });

export const zUser = z.object({
  aiConsentAt: zUtcTimestamp.nullish(),
  aiProviderName: z.string().nullish(),
  authProvider: zAuthProvider,
  billingAccountId: z.uuid(),
  createdAt: zUtcTimestamp,
  email: z.string().nullish(),
  id: z.uuid(),
  tier: zTier,
  timezone: zTimezone,
  workEnd: zLocalTime,
  workStart: zLocalTime,
});

export const zSignInResponse = z.object({
  token: z.string(),
  user: zUser,
});

/** @typedef {import('zod').infer<typeof zAuthProvider>} AuthProvider */
/** @typedef {import('zod').infer<typeof zEmailAddress>} EmailAddress */
/** @typedef {import('zod').infer<typeof zErrorBody>} ErrorBody */
/** @typedef {import('zod').infer<typeof zLocalTime>} LocalTime */
/** @typedef {import('zod').infer<typeof zPassword>} Password */
/** @typedef {import('zod').infer<typeof zTier>} Tier */
/** @typedef {import('zod').infer<typeof zTimezone>} Timezone */
/** @typedef {import('zod').infer<typeof zLogInRequest>} LogInRequest */
/** @typedef {import('zod').infer<typeof zSignUpRequest>} SignUpRequest */
/** @typedef {import('zod').infer<typeof zUtcTimestamp>} UtcTimestamp */
/** @typedef {import('zod').infer<typeof zUser>} User */
/** @typedef {import('zod').infer<typeof zSignInResponse>} SignInResponse */
