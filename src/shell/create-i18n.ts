import './intl-polyfills';

import { type I18n, setupI18n } from '@lingui/core';

import type { Language } from '@/domain/language';

import { messages as arabicMessages } from './catalogues/compiled/ar';
import { messages as englishMessages } from './catalogues/compiled/en';

export function createI18n(language: Language): I18n {
  const messages = language === 'ar' ? arabicMessages : englishMessages;
  return setupI18n({ locale: language, messages: { [language]: messages } });
}
