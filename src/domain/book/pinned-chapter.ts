export interface PinnedChapter {
  readonly chapterId: number;
  readonly createdAt: number;
}
