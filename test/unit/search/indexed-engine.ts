import { SearchEngine } from '@/domain/search/search-engine';

import { book } from '../../support/book';

export function finishIndexing(engine: SearchEngine) {
  while (engine.indexNext());
  return engine;
}

export function createIndexedEngine() {
  return finishIndexing(new SearchEngine(book));
}

export function listChapterIds(engine: SearchEngine, query: string) {
  return engine.search(query).map(({ chapterId }) => chapterId);
}

export function hasChapterInTopThree(engine: SearchEngine, query: string, expectedIds: number[]) {
  const topThree = listChapterIds(engine, query).slice(0, 3);
  return expectedIds.some((id) => topThree.includes(id));
}
