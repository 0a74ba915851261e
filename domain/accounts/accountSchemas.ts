import { z } from 'zod';
import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MAX_WEBSITE_LENGTH,
  MIN_HANDLE_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/domain/limits';
import { keywordsSchema } from '@/domain/media/mediaSchemas';
import { createTextSchema } from '@/domain/text';

export const ACCOUNT_TYPES = [
  'personal',
  'photographer',
  'model',
  'journalist',
  'artist',
  'business',
] as const;
export const accountTypeSchema = z.enum(ACCOUNT_TYPES);
export type AccountType = z.infer<typeof accountTypeSchema>;

const HANDLE_LENGTH_MESSAGE = `A handle has ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} characters.`;

export const handleSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase())
  .regex(/^[a-z0-9_]*$/, 'Use only the letters a–z, numbers and underscores.')
  .min(MIN_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE)
  .max(MAX_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE);

const emailSchema = z.string().trim().toLowerCase().check(z.email('Enter a valid e-mail address.'));

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

const WEBSITE_PATTERN = /^https?:\/\/[^\s/@:?#]+\.[^\s/@:?#.]{2,}(:\d+)?([/?#]\S*)?$/i;

/** Empty, or an http(s) URL. A bare domain gets the https scheme. */
export const websiteSchema = z
  .string()
  .trim()
  .overwrite((text) => (text === '' || text.includes('://') ? text : `https://${text}`))
  .overwrite((text) => text.replace(/^[^/]*\/\/[^/?#]*/, (origin) => origin.toLowerCase()))
  .max(MAX_WEBSITE_LENGTH, `A website can have up to ${MAX_WEBSITE_LENGTH} characters.`)
  .refine((text) => text === '' || WEBSITE_PATTERN.test(text), 'Enter a web address, like example.com.');

export const newAccountSchema = z.object({ handle: handleSchema, accountType: accountTypeSchema });
export type NewAccount = z.infer<typeof newAccountSchema>;

export const signUpSchema = newAccountSchema.extend({ email: emailSchema, password: newPasswordSchema });
export type SignUpValues = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});
export type SignInValues = z.infer<typeof signInSchema>;

export const profileSchema = z.object({
  displayName: createTextSchema('A name', MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name.'),
  accountType: accountTypeSchema,
  bio: createTextSchema('A bio', MAX_BIO_LENGTH),
  website: websiteSchema,
  keywords: keywordsSchema,
});
export type ProfileValues = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: signInSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
