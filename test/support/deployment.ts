import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type StaticServer, startStaticServer } from '../../scripts/browser/static-server';

const SCRIPT_DIRECTORY = '_expo/static/js/web';

/** A hosted copy of the production web build, which a test can update or take down. */
export class Deployment {
  private constructor(
    private readonly directory: string,
    readonly server: StaticServer,
  ) {}

  static async create(directory: string) {
    cpSync('dist', directory, { recursive: true, filter: (path) => !path.endsWith('.map') });
    return new Deployment(directory, await startStaticServer(directory, { dev: true }));
  }

  /** The URL paths of the scripts, fonts, sounds and images that Metro exported. */
  listBundledPaths() {
    return readdirSync(this.directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => /[0-9a-f]{32}/.test(path))
      .map((path) => `/${path}`);
  }

  /** Replaces every script with one of another name, as a release with new content hashes does. */
  publishVersion(version: string) {
    const renameScripts = (text: string) =>
      text.replace(/(-[0-9a-f]{32})\.js/g, `$1.${version}.js`);
    const scripts = readdirSync(join(this.directory, SCRIPT_DIRECTORY));
    for (const file of ['index.html', ...scripts.map((name) => join(SCRIPT_DIRECTORY, name))]) {
      const path = join(this.directory, file);
      const content = readFileSync(path, 'utf8');
      rmSync(path);
      writeFileSync(renameScripts(path), renameScripts(content));
    }
    execFileSync('npx', ['tsx', 'scripts/build-service-worker.ts', this.directory]);
  }
}
