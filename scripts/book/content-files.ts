import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** YAML text by path relative to the content directory, such as `chapters/001-waking.yaml`. */
export type ContentFiles = Readonly<Record<string, string>>;

export function readContentFiles(contentDirectory: string): ContentFiles {
  const files = readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => file.replaceAll(path.sep, '/'))
    .sort();
  return Object.fromEntries(
    files.map((file) => [file, readFileSync(path.join(contentDirectory, file), 'utf8')]),
  );
}
