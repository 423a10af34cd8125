import { type } from 'arktype';
import { ITEM_ROLES, TOPICS } from '@/domain/book/book';
import { OCCASIONS } from '@/domain/book/occasion';

const FORBIDDEN_PATTERNS = [
  { pattern: /&#?\w+;/, description: 'HTML entities' },
  { pattern: /[\uFB50-\uFDFF\uFE70-\uFEFC]/, description: 'presentation-form letters' },
  { pattern: /[\p{Cf}\u00A0]/u, description: 'invisible characters' },
  { pattern: /\u0640/, description: 'tatweel' },
];

const Text = type('string')
  .narrow((text, context) => {
    if (text.trim() === '') return context.reject({ expected: 'non-empty', actual: '' });
    for (const { pattern, description } of FORBIDDEN_PATTERNS) {
      const word = text.split(' ').find((candidate) => pattern.test(candidate));
      if (word) return context.reject({ expected: `free of ${description}`, actual: word });
    }
    return true;
  })
  .pipe((text) => text.trim().replace(/\s+/g, ' '));

const LocalizedText = type({ ar: Text, en: Text });
const Sources = Text.array().atLeastLength(1);

const ItemSchema = type({
  id: 'number.integer > 0',
  'kind?': "'guidance'",
  'role?': type.enumerated(...ITEM_ROLES),
  'occasions?': type
    .enumerated(...OCCASIONS)
    .array()
    .atLeastLength(1),
  'oncePerDay?': 'true',
  'repeat?': 'number.integer > 0',
  'sources?': Sources,
  'name?': LocalizedText,
  'aliases?': Text.array(),
  text: Text,
  meaning: Text,
  'note?': LocalizedText,
  'virtue?': LocalizedText,
});

const EntrySchema = type({
  number: 'number.integer > 0',
  sources: Sources,
  'uncheckedSources?': Text.array(),
  items: ItemSchema.array().atLeastLength(1),
});

export const ChapterSchema = type({
  id: 'number.integer > 0',
  title: LocalizedText,
  topics: type
    .enumerated(...TOPICS)
    .array()
    .atLeastLength(1)
    .atMostLength(2),
  keywords: { ar: Text.array(), en: Text.array(), latin: Text.array() },
  entries: EntrySchema.array().atLeastLength(1),
}).onDeepUndeclaredKey('reject');

export const SurahSchema = type({
  surah: '1 <= number.integer <= 114',
  name: LocalizedText,
  'verses?': { '[string]': { plain: Text, meaning: Text } },
  'excerpts?': { '[string]': { plain: Text } },
}).onDeepUndeclaredKey('reject');

export const DictionarySchema = type({ '[string]': Text });

export type ItemContent = typeof ItemSchema.infer;
export type EntryContent = typeof EntrySchema.infer;
export type ChapterContent = typeof ChapterSchema.infer;
export type SurahContent = typeof SurahSchema.infer;
export type Dictionary = typeof DictionarySchema.infer;
