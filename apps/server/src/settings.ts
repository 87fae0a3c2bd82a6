import { toolSchema } from '@fudemichi/study';
import { z } from 'zod';

const SECRET_KEY_BYTES = 32;

const wholeNumber = z.string().regex(/^\d+$/, 'must be a number').transform(Number);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  SECRET_KEY: z
    .base64('must be base64')
    .transform(text => Buffer.from(text, 'base64'))
    .refine(key => key.length === SECRET_KEY_BYTES, `must be ${SECRET_KEY_BYTES} bytes`),
  PORT: wholeNumber.refine(port => port <= 65_535, 'must be at most 65535'),
  HOST: z.string().default('0.0.0.0'),
  /** The proxies whose X-Forwarded-For is believed, such as "10.0.0.0/8,loopback". */
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  /** The study tools that are not to be called, with commas between, such as "bunpro". */
  TOOLS_OFF: z
    .string()
    .transform(names => names.split(',').map(name => name.trim()))
    .pipe(z.array(z.enum(toolSchema.options, 'must name tools, such as bunpro,jpdb')))
    .default([]),
  /** The app's number in App Store Connect. */
  APPLE_APP_ID: wholeNumber.optional(),
  /** The paths of Apple's root certificates, with commas between. */
  APPLE_ROOT_CERTIFICATES: z.string().optional(),
  /** The path of a service account's JSON key. */
  GOOGLE_SERVICE_ACCOUNT: z.string().optional(),
});

const completeSettingsSchema = settingsSchema
  .refine(given => given.APPLE_APP_ID || !given.APPLE_ROOT_CERTIFICATES, { path: ['APPLE_APP_ID'] })
  .refine(given => given.APPLE_ROOT_CERTIFICATES || !given.APPLE_APP_ID, {
    path: ['APPLE_ROOT_CERTIFICATES'],
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each setting at fault. An empty value counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = completeSettingsSchema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `The setting ${name} ${name in given ? message : 'is missing'}.`;
  });
  throw new Error(faults.join('\n'));
}
