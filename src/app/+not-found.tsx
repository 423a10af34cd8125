export { RedirectToIndex as default } from '@/features/common/redirect-to-index';
