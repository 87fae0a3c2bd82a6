/** The backup file: one JSON object with a learner's rows and settings. */
import { z } from 'zod';
import { exposureSchema, itemProgressSchema, sessionSchema, settingsSchema } from './records';
import { timestamp } from './time';

const FORMAT = 'fudemichi-backup';
const VERSION = 1;

/** A learner with 20,000 items and 5,000 sessions has about 12 MB. */
export const MAX_BACKUP_BYTES = 100_000_000;

const labelSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

const backupSchema = z.object({
  settings: settingsSchema,
  progress: z.array(itemProgressSchema),
  exposures: z.array(exposureSchema),
  sessions: z.array(sessionSchema),
});

export type Backup = z.infer<typeof backupSchema>;

/** Its message is for the learner, and names what is wrong with the file. */
export class BackupError extends Error {}

const NOT_A_BACKUP = 'This file is not a Fudemichi backup.';

export function writeBackup(backup: Backup, now: number): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, made_at: timestamp(now), ...backup });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(
      text.includes(FORMAT) ? 'This backup is cut short or damaged. Copy it again.' : NOT_A_BACKUP,
    );
  }
}

/** Gives the whole backup, or throws a `BackupError`. */
export function readBackup(text: string): Backup {
  const json = parseJson(text);
  const label = labelSchema.safeParse(json);
  if (!label.success) throw new BackupError(NOT_A_BACKUP);
  if (label.data.version > VERSION) {
    throw new BackupError('This backup is from a newer Fudemichi. Update the app first.');
  }
  const backup = backupSchema.safeParse(json);
  if (backup.success) return backup.data;
  throw new BackupError(`This backup is damaged, at ${backup.error.issues[0].path.join('.')}.`);
}
