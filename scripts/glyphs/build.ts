// Merges each icon into one path, since on a phone every SVG shape is a native view of its own.
import { mkdirSync, writeFileSync } from 'node:fs';

import { icons } from 'lucide';

import { LUCIDE_NAMES } from './lucide-names';
import { mergeShapes } from './merge-shapes';
import { PRAYER_BEADS } from './prayer-beads';

const pathsByName = {
  ...Object.fromEntries(LUCIDE_NAMES.map((name) => [name, mergeShapes(icons[name])])),
  PrayerBeads: mergeShapes(PRAYER_BEADS),
};
mkdirSync('assets/generated', { recursive: true });
writeFileSync('assets/generated/glyphs.json', JSON.stringify(pathsByName));
