import type { BookItem, Chapter } from '@/domain/book/book';
import { compileText } from './compile-text';
import type { Quran } from './quran/passage';
import type { ChapterContent, Dictionary } from './schema';
import { translateSource } from './sources';

export function compileChapter({ id, title, topics, keywords, entries }: ChapterContent): Chapter {
  return {
    id,
    order: id,
    titleAr: title.ar,
    titleEn: title.en,
    itemIds: entries.flatMap((entry) => entry.items.map((item) => item.id)),
    topics,
    keywords: [...keywords.ar, ...keywords.en, ...keywords.latin],
  };
}

export function compileItems(
  chapter: ChapterContent,
  quran: Quran,
  collectionNames: Dictionary,
): BookItem[] {
  const parts = chapter.entries.flatMap((entry) => entry.items.map((item) => ({ entry, item })));
  return parts.map(({ entry, item }, index) => {
    const sources = item.sources ?? entry.sources;
    return {
      id: item.id,
      chapterId: chapter.id,
      order: index + 1,
      number: entry.number,
      kind: item.kind ?? 'recitation',
      role: item.role ?? null,
      ...compileText(item, quran),
      repeat: item.repeat ?? 1,
      occasions: item.occasions ?? [],
      isOncePerDay: item.oncePerDay ?? false,
      reference: sources.join('; '),
      referenceAr: sources.map((source) => translateSource(source, collectionNames)).join('؛ '),
      name: item.name ?? null,
      aliases: item.aliases ?? [],
      note: item.note ?? null,
      virtue: item.virtue ?? null,
    };
  });
}
