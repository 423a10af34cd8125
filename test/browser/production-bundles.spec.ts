// Reads the output of `npm run build:web` and `npm run build:native`.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

const BUNDLE_DIRECTORIES = {
  web: 'dist/_expo/static/js/web',
  android: 'build/native/_expo/static/js/android',
  ios: 'build/native/_expo/static/js/ios',
};

function listBundledFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
}

for (const [platform, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const files = listBundledFiles(directory);

    expect(files).toContain('/src/shell/create-app.tsx');
    expect(files.filter((file) => /^\/(dev\/|test\/|node_modules\/expo-dev-)/.test(file))).toEqual(
      [],
    );
  });
}

test("the Android bundle does not hold the router's symbol font", () => {
  const files = listBundledFiles(BUNDLE_DIRECTORIES.android);

  expect(files.filter((file) => file.includes('material-symbols'))).toEqual([]);
});
