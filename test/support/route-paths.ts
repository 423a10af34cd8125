import { readdirSync } from 'node:fs';

/** The path of every route in src/app, such as `/chapter/[id]`. */
export function listRoutePaths() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => {
      const segments = file.replace('.tsx', '').split(/[/\\]/);
      return `/${segments.filter((name) => name !== 'index' && !name.startsWith('(')).join('/')}`;
    });
}
