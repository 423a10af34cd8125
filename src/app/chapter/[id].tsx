export { ChapterScreen as default } from '@/features/chapter/chapter-screen';
