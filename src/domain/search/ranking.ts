import { isLabel, type Passage, type SearchField } from './passage';
import type { PassageMatch } from './query-matches';
import { MATCH_QUALITY } from './word-expansions';

const FIELD_WEIGHTS: Readonly<Record<SearchField, number>> = {
  title: 1,
  name: 0.95,
  keyword: 0.9,
  text: 0.45,
  meaning: 0.42,
  transliteration: 0.42,
};
/** The share of a passage's score that depends on how much of the passage the query covers. */
const PRECISION_WEIGHT = 0.35;
const PHRASE_BONUS = 0.25;
const REPETITION_BONUS = 0.06;
/** A word that occurs in this many rows or more says almost nothing about the subject. */
const COMMON_WORD_ROW_COUNT = 150;
const MIN_SHARE_OF_BEST_SCORE = 0.4;
const MIN_QUOTATION_WORD_COUNT = 3;

export interface RankedRow {
  readonly score: number;
  /** The match that explains the row. */
  readonly match: PassageMatch;
  readonly hasEveryWord: boolean;
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function countMatchedWords({ qualities }: PassageMatch): number {
  return qualities.filter((quality) => quality > 0).length;
}

function getRowId({ chapterId, itemId }: Passage): number | null {
  return chapterId ?? itemId;
}

function groupByRow(matches: readonly PassageMatch[]): PassageMatch[][] {
  const rows = new Map<number | null, PassageMatch[]>();
  for (const match of matches) {
    const row = rows.get(getRowId(match.passage)) ?? [];
    row.push(match);
    rows.set(getRowId(match.passage), row);
  }
  return [...rows.values()];
}

/** Weighs each query word by its inverse row frequency. The weights add up to 1. */
function getWordWeights(rows: readonly PassageMatch[][], wordCount: number): number[] {
  const rarities = Array.from({ length: wordCount }, (_, wordIndex) => {
    const rowCount = rows.filter((row) => row.some((match) => match.qualities[wordIndex])).length;
    return Math.log(1 + COMMON_WORD_ROW_COUNT / (rowCount + 2));
  });
  const total = sum(rarities);
  return rarities.map((rarity) => rarity / total);
}

function getRelevance({ passage, qualities }: PassageMatch, wordIndex: number): number {
  return FIELD_WEIGHTS[passage.field] * (qualities[wordIndex] ?? 0);
}

function scorePassage(match: PassageMatch, weights: readonly number[]): number {
  const relevance = sum(weights.map((weight, index) => weight * getRelevance(match, index)));
  const precision = Math.min(1, countMatchedWords(match) / match.passage.contentWordCount);
  const phraseBonus = match.phrase === null ? 0 : PHRASE_BONUS;
  return relevance * (1 - PRECISION_WEIGHT * (1 - precision)) + phraseBonus;
}

/** True unless the match is a stray word: a guess, or a minor part of the query in a body. */
function isConvincing(match: PassageMatch): boolean {
  const { passage, qualities } = match;
  if (countMatchedWords(match) > qualities.length / 2) return true;
  return isLabel(passage) && Math.max(...qualities) > MATCH_QUALITY.typo;
}

/** True for a match that explains a row better than a keyword does. */
function isSelfExplanatory({ passage, qualities, phrase }: PassageMatch): boolean {
  if (passage.field === 'keyword') return false;
  if (isLabel(passage)) return Math.min(...qualities) >= MATCH_QUALITY.prefix;
  return phrase !== null && phrase.split(' ').length >= MIN_QUOTATION_WORD_COUNT;
}

function rankRow(row: readonly PassageMatch[], weights: readonly number[]): RankedRow[] {
  const scored = row
    .map((match) => ({ match, score: scorePassage(match, weights) }))
    .sort((first, second) => second.score - first.score);
  const [best] = scored;
  if (!best || !row.some(isConvincing)) return [];

  // The query's words may be spread over a chapter's labels, but over only one of its bodies.
  const labels = scored.filter(({ match }) => isLabel(match.passage));
  const body = scored.find(({ match }) => !isLabel(match.passage));
  const evidence = body ? [...labels, body] : labels;
  const wordScores = weights.map(
    (weight, index) =>
      weight * Math.max(...evidence.map(({ match }) => getRelevance(match, index))),
  );
  const repetition = Math.log(1 + sum(labels.map(({ score }) => score)));
  return [
    {
      score: best.score + sum(wordScores) + REPETITION_BONUS * repetition,
      match: (scored.find(({ match }) => isSelfExplanatory(match)) ?? best).match,
      hasEveryWord: wordScores.every((score) => score > 0),
    },
  ];
}

/** Ranks one row per chapter or custom item. Scores are comparable between indexes. */
export function rankMatches(matches: readonly PassageMatch[]): RankedRow[] {
  const rows = groupByRow(matches);
  const weights = getWordWeights(rows, matches[0]?.qualities.length ?? 0);
  const ranked = rows
    .flatMap((row) => rankRow(row, weights))
    .sort((first, second) => second.score - first.score);
  const minScore = (ranked[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
  return ranked.filter(({ score, hasEveryWord }) => hasEveryWord || score >= minScore);
}
