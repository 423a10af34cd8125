import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { areResultsEqual, type SearchResult } from '@/domain/search/search-result';
import { createSnippet } from '@/domain/search/snippet';
import { detectLanguage } from '@/domain/text/script';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';

import { ChapterRow } from './chapter-row';
import { useServices } from './services-context';
import { useLocalization } from './use-localization';

const REASONS: Readonly<Record<SearchResult['field'], MessageDescriptor>> = {
  number: msg`Chapter number`,
  title: msg`In the title:`,
  keyword: msg`Related to:`,
  name: msg`Includes:`,
  text: msg`In the text:`,
  meaning: msg`In the meaning:`,
  transliteration: msg`In the transliteration:`,
};

interface SearchResultRowProps {
  readonly result: SearchResult;
  readonly onSelect: (result: SearchResult) => void;
  readonly testID?: string;
}

function renderSnippet(result: SearchResult, matchStyle: TextStyle): ReactNode[] {
  return createSnippet(result).flatMap(({ text, isMatch }, index) => [
    index > 0 && ' ',
    isMatch ? (
      <Text key={index} tone="accent" style={matchStyle} testID="search-match">
        {text}
      </Text>
    ) : (
      text
    ),
  ]);
}

// Most keystrokes only extend a word, and yield new but equal results.
function arePropsEqual(previous: SearchResultRowProps, next: SearchResultRowProps): boolean {
  return (
    previous.onSelect === next.onSelect &&
    previous.testID === next.testID &&
    areResultsEqual(previous.result, next.result)
  );
}

/** A chapter or a custom item, with the reason that it matched. */
export const SearchResultRow = memo(function SearchResultRow({
  result,
  onSelect,
  testID,
}: SearchResultRowProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { library } = useServices();
  const { language, getChapterTitle } = useLocalization();
  const chapter = library.getChapter(result.chapterId);
  const item = result.itemId === null ? undefined : library.getItem(result.itemId);
  const title = chapter ? getChapterTitle(chapter) : item?.name?.[language];
  const isTitleMatch = result.text === title;
  const snippet = renderSnippet(result, styles.match);
  const customItemLabel = t`My supplication`;
  const isTitledCustomItem = !chapter && title !== undefined;
  const details = (
    <>
      {isTitledCustomItem && (
        <Text variant="caption" tone="muted" style={styles.fullLine}>
          {customItemLabel}
        </Text>
      )}
      {!isTitleMatch && (
        <Text variant="caption" tone="muted">
          {t(REASONS[result.field])}
        </Text>
      )}
      {!isTitleMatch && result.field !== 'number' && (
        <Text
          variant="caption"
          language={detectLanguage(result.text, language)}
          style={styles.snippet}
        >
          {snippet}
        </Text>
      )}
    </>
  );
  return (
    <ChapterRow
      chapter={chapter}
      title={isTitleMatch ? snippet : (title ?? customItemLabel)}
      onPress={() => onSelect(result)}
      testID={testID}
    >
      {(isTitledCustomItem || !isTitleMatch) && details}
    </ChapterRow>
  );
}, arePropsEqual);

const useStyles = createStyles((colors) => ({
  fullLine: { width: '100%' },
  snippet: { flexGrow: 1, flexShrink: 1 },
  match: { backgroundColor: colors.accentWash },
}));
