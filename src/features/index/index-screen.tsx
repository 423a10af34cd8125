import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/features/common/names';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { Page } from '@/ui/page';
import { Row } from '@/ui/row';

export function IndexScreen(): ReactElement {
  const { i18n } = useLingui();
  const { library } = useServices();
  const { getChapterTitle } = useLocalization();
  return (
    <Screen kind="tab" title={i18n._(APP_NAME)}>
      <Page>
        {library.book.chapters.map((chapter) => (
          <Row
            key={chapter.id}
            title={getChapterTitle(chapter)}
            onPress={() => router.push(`/chapter/${chapter.id}`)}
            testID={`chapter-${chapter.id}`}
          />
        ))}
      </Page>
    </Screen>
  );
}
