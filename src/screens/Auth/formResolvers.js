import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import {
  zEmailAddress,
  zLogInRequest,
  zPassword,
  zResetConfirmation,
  zResetRequest,
  zSignUpRequest,
} from '../../api/generated/schemas';

/** Catches typing errors only. The server validates the full address syntax. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const emailSchema = z.string().trim().pipe(zEmailAddress.regex(EMAIL_PATTERN));

const codeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

function describeIssue({ path, code, minimum }) {
  switch (path[0]) {
    case 'email':
      return 'Enter an address like name@example.com.';
    case 'code':
      return 'Enter the 6 digits from the e-mail.';
    default:
      return code === 'too_big'
        ? `Use at most ${zPassword.maxLength} characters.`
        : `Use at least ${minimum} characters.`;
  }
}

const createResolver = schema => zodResolver(schema, { error: describeIssue });

export const signInResolver = createResolver(
  zLogInRequest.omit({ timezone: true }).extend({
    email: emailSchema,
    password: zLogInRequest.shape.password.min(1, 'Enter your password.'),
  }),
);

export const signUpResolver = createResolver(
  zSignUpRequest.omit({ timezone: true }).extend({ email: emailSchema }),
);

export const resetRequestResolver = createResolver(zResetRequest.extend({ email: emailSchema }));

export const resetConfirmationResolver = createResolver(
  zResetConfirmation.extend({ code: codeSchema }),
);
