import { I18nProvider } from '@lingui/react';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Language } from '@/domain/language';
import { ChapterRow } from '@/features/common/chapter-row';
import { createI18n } from '@/shell/create-i18n';
import { Text } from '@/ui/text';
import { createTheme, ThemeContext } from '@/ui/theme';

import { book } from '../support/book';

function renderInLanguage(language: Language, element: ReactElement) {
  render(
    <I18nProvider i18n={createI18n(language)}>
      <ThemeContext value={createTheme('light', language)}>{element}</ThemeContext>
    </I18nProvider>,
  );
}

// In an Arabic layout native Text swaps the two values, so 'left' is drawn on the right.
test.each([
  { layout: 'en', language: 'en', align: 'start', textAlign: 'left' },
  { layout: 'en', language: 'en', align: 'end', textAlign: 'right' },
  { layout: 'en', language: 'ar', align: 'start', textAlign: 'left' },
  { layout: 'en', language: 'ar', align: 'natural', textAlign: 'right' },
  { layout: 'ar', language: 'ar', align: 'start', textAlign: 'left' },
  { layout: 'ar', language: 'ar', align: 'end', textAlign: 'right' },
  { layout: 'ar', language: 'ar', align: 'natural', textAlign: 'left' },
  { layout: 'ar', language: 'en', align: 'natural', textAlign: 'right' },
  { layout: 'ar', language: 'ar', align: 'center', textAlign: 'center' },
] as const)(
  '$language text aligned $align in an $layout layout has textAlign $textAlign',
  ({ layout, language, align, textAlign }) => {
    renderInLanguage(layout, <Text language={language} align={align} testID="text" />);

    expect(screen.getByTestId('text')).toHaveStyle({ textAlign });
  },
);

test('Arabic text keeps its own direction and voice in an English layout', () => {
  renderInLanguage('en', <Text language="ar" testID="text" />);

  expect(screen.getByTestId('text')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByTestId('text')).toHaveProp('accessibilityLanguage', 'ar');
});

test.each([
  { form: 'zero', itemCount: 0, expected: 'لا أذكار' },
  { form: 'one', itemCount: 1, expected: 'ذكر واحد' },
  { form: 'two', itemCount: 2, expected: 'ذكران' },
  { form: 'few', itemCount: 3, expected: '٣ أذكار' },
  { form: 'many', itemCount: 11, expected: '١١ ذكرًا' },
  { form: 'other', itemCount: 100, expected: '١٠٠ ذكر' },
])('$itemCount items take the Arabic plural form "$form"', ({ itemCount, expected }) => {
  const chapter = { ...book.chapters[0]!, itemIds: Array(itemCount).fill(1) };

  renderInLanguage('ar', <ChapterRow chapter={chapter} title={chapter.titleAr} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
