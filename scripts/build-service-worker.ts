// Adds service-worker.js to an exported web build. Usage: build-service-worker.ts [directory]
import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const OUTPUT_FILE = 'service-worker.js';

async function buildServiceWorker(buildDirectory: string): Promise<void> {
  const { manifestEntries, count, size, warnings } = await getManifest({
    globDirectory: buildDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json', OUTPUT_FILE],
    // Metro puts a content hash in these names.
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  // A warning means that a file was left out, and would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  const outfile = join(buildDirectory, OUTPUT_FILE);
  await build({
    entryPoints: ['service-worker/index.ts'],
    outfile,
    bundle: true,
    minify: true,
    define: { PRECACHE_ENTRIES: JSON.stringify(manifestEntries) },
  });
  console.log(`${outfile}: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void buildServiceWorker(process.argv[2] ?? 'dist');
