import { z } from 'zod';

const loopbackHostnames = ['localhost', '127.0.0.1', '[::1]'];

export const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL', abort: true })
  .refine((text) => {
    const { username, password } = new URL(text);
    return username === '' && password === '';
  }, 'must not contain a user name or password');

const baseUrlSchema = httpUrlSchema.refine(
  (text) => !/[?#]/.test(text),
  'must not contain a query or a fragment',
);

/** Accepted by every adapter. They replace the provider's API address and booking page address. */
export const urlOverrideFields = {
  baseUrl: baseUrlSchema.optional(),
  bookingBaseUrl: baseUrlSchema.optional(),
};

/** The `baseUrl` of an adapter that sends credentials to it. */
export const secureBaseUrlSchema = baseUrlSchema
  .refine((text) => {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || loopbackHostnames.includes(hostname);
  }, 'must use https, because this adapter sends credentials')
  .optional();

const numericIdError = 'expected a numeric id, such as 1241';
export const numericIdSchema = z.union(
  [z.int(numericIdError).min(0, numericIdError), z.string().regex(/^\d+$/, numericIdError)],
  numericIdError,
);

/** Safe as a host name label, a path segment and a header value. */
export const slugSchema = z
  .string('expected a name of letters, digits and hyphens')
  .regex(/^[a-z\d][\w-]*$/i, 'expected only letters, digits and hyphens');
