import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './backup';

function serializeValue(value: unknown): string {
  if (!Array.isArray(value) || value.length === 0) return JSON.stringify(value);
  return `[\n${value.map((row) => `    ${JSON.stringify(row)}`).join(',\n')}\n  ]`;
}

/** Writes one row per line. Fully indented, the largest backup would exceed MAX_BACKUP_BYTES. */
export function serializeBackup({ createdOn, data }: Backup): string {
  const fields = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdOn, ...data };
  const lines = Object.entries(fields).map(
    ([key, value]) => `  "${key}": ${serializeValue(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

export function getBackupFileName({ createdOn }: Backup): string {
  return `${BACKUP_FORMAT}-${createdOn}.json`;
}
