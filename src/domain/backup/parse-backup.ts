import { type } from 'arktype';

import { type Backup, BACKUP_VERSION } from './backup';
import { BackupError } from './backup-error';
import { BackupSchema, HeaderSchema } from './backup-schema';

function decodeUtf8(bytes: Uint8Array): string {
  try {
    // Strips a byte-order mark. With `stream`, a file cut inside a character fails as JSON instead.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError({ kind: 'notUtf8' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isEmptyOrObject = /^\s*(\{|$)/.test(text);
    throw new BackupError({ kind: isEmptyOrObject ? 'invalidJson' : 'foreign' });
  }
}

/** Validates the whole file. Throws BackupError. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(decodeUtf8(bytes));
  if (!HeaderSchema.allows(json)) throw new BackupError({ kind: 'foreign' });
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new BackupError({ kind: 'newerVersion' });
  }
  const fields = BackupSchema(json);
  if (fields instanceof type.errors) {
    throw new BackupError({ kind: 'invalidField', path: fields.issues[0]?.propString ?? '' });
  }
  const { format, version, createdOn, ...data } = fields;
  return { createdOn, data };
}
