import SearchableMap from 'minisearch/SearchableMap';

import { normalizeForSearch } from '@/domain/text/normalize';

import type { Passage } from './passage';
import { getPhoneticKey } from './phonetic-key';
import { listContentWords, removeVerseNumbers } from './query';
import { listSoundKeys, listStems, WordGroups } from './word-groups';

export interface IndexedPassage extends Passage {
  /** The normalized text; for a transliteration, its phonetic key. */
  readonly key: string;
  readonly contentWordCount: number;
}

/**
 * An inverted index from normalized words (terms) to passages, on MiniSearch's radix tree. The
 * MiniSearch class would add two maps per term for a BM25 score that the ranking does not use.
 */
export class PassageIndex {
  /** Scanned rather than indexed, because their word boundaries are not reliable. */
  readonly transliterations: IndexedPassage[] = [];
  private readonly passagesByTerm = new SearchableMap<IndexedPassage[]>();
  private readonly titleTerms = new Set<string>();
  private readonly stemGroups = new WordGroups(listStems);
  private readonly soundGroups = new WordGroups(listSoundKeys);

  addPassage({ field, chapterId, itemId, text, searchKey }: Passage): IndexedPassage {
    const normalizedText = searchKey ?? normalizeForSearch(removeVerseNumbers(text));
    const key = field === 'transliteration' ? getPhoneticKey(normalizedText) : normalizedText;
    const terms = [...new Set(key.split(' '))];
    const contentWordCount = listContentWords(terms).length;
    const passage = { field, chapterId, itemId, text, key, contentWordCount };
    if (field === 'transliteration') this.transliterations.push(passage);
    else for (const term of terms) this.addPosting(term, passage);
    if (field === 'title') for (const term of terms) this.titleTerms.add(term);
    return passage;
  }

  removePassage(passage: IndexedPassage): void {
    for (const term of new Set(passage.key.split(' '))) {
      const remaining = this.listPassages(term).filter((other) => other !== passage);
      if (remaining.length > 0) this.passagesByTerm.set(term, remaining);
      else this.passagesByTerm.delete(term);
    }
  }

  hasTerm(term: string): boolean {
    return this.passagesByTerm.has(term);
  }

  listPassages(term: string): readonly IndexedPassage[] {
    return this.passagesByTerm.get(term) ?? [];
  }

  listInflections(word: string): string[] {
    return this.stemGroups.listRelatedWords(word);
  }

  listSimilarSoundingTerms(word: string): string[] {
    return this.soundGroups.listRelatedWords(word);
  }

  listCompletions(prefix: string): string[] {
    return [...this.passagesByTerm.atPrefix(prefix).keys()];
  }

  listTitleCompletions(prefix: string): string[] {
    return [...this.titleTerms].filter((term) => term.startsWith(prefix));
  }

  listNearTerms(word: string, maxEditDistance: number): string[] {
    return [...this.passagesByTerm.fuzzyGet(word, maxEditDistance).keys()];
  }

  private addPosting(term: string, passage: IndexedPassage): void {
    const passages = this.passagesByTerm.get(term);
    if (passages) {
      passages.push(passage);
      return;
    }
    this.passagesByTerm.set(term, [passage]);
    this.stemGroups.addWord(term);
    this.soundGroups.addWord(term);
  }
}
