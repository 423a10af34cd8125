import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { buildCityTable } from './city-table';
import { readGeoNamesCities } from './geonames';

const NAMES_PATH = 'content/cities-ar.yaml';
const OUTPUT_PATH = 'assets/generated/cities.json';

const table = buildCityTable(readGeoNamesCities(), readFileSync(NAMES_PATH, 'utf8'));
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(table));
console.log(`${OUTPUT_PATH}: ${table.rows.length} cities in ${table.countries.length} countries`);
