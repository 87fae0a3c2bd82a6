import { z } from 'zod';

const SECRET_KEY_BYTES = 32;

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  SECRET_KEY: z
    .base64('must be base64')
    .transform(text => Buffer.from(text, 'base64'))
    .refine(key => key.length === SECRET_KEY_BYTES, `must be ${SECRET_KEY_BYTES} bytes`),
  PORT: z.string().transform(Number).pipe(z.int('must be a port number').min(0).max(65_535)),
  HOST: z.string().default('0.0.0.0'),
  /** The proxies whose X-Forwarded-For is believed, such as "10.0.0.0/8,loopback". */
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each setting at fault. An empty value counts as missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `The setting ${name} ${name in given ? message : 'is missing'}.`;
  });
  throw new Error(faults.join('\n'));
}
