import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createIndexedEngine, hasChapterInTopThree } from './indexed-engine';

const engine = createIndexedEngine();

/** Each line holds a model-written query and the model-labelled chapters that answer it. */
function readCases(fileName) {
  return readFileSync(join(__dirname, fileName), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'))
    .map(([query, ids]) => ({ query, expectedIds: ids.split(' ').map(Number) }));
}

function isAnswered({ query, expectedIds }) {
  return hasChapterInTopThree(engine, query, expectedIds);
}

it('answers every query of the tuning set in the first three results', () => {
  const cases = readCases('tuning-queries.tsv');
  expect(cases.filter((searchCase) => !isAnswered(searchCase))).toEqual([]);
});

// Reports only a rate, so that nobody tunes on the queries that it misses.
it('answers nine in ten queries of the held-out set in the first three results', () => {
  const cases = readCases('held-out-queries.tsv');
  expect(cases.filter(isAnswered).length / cases.length).toBeGreaterThanOrEqual(0.9);
});
