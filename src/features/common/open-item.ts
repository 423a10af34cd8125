import { router } from 'expo-router';

import type { Item } from '@/domain/book/item';

/** Opens a book item in its chapter, and a custom item on its own screen. */
export function openItem({ id, chapterId }: Item): void {
  router.navigate(
    chapterId === null ? `/my-supplications/${id}` : `/chapter/${chapterId}?item=${id}`,
  );
}
