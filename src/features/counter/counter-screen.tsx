import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isCountable } from '@/domain/practice/completion';
import { ReadingScreen } from '@/features/common/reading-screen';
import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';

import { FreeCounter } from './free-counter';
import { ItemCounter } from './item-counter';

export function CounterScreen(): ReactElement {
  const { t } = useLingui();
  const { library } = useServices();
  const params = useLocalSearchParams();
  if (params.item === undefined) {
    return (
      <Screen title={t`Free counter`}>
        <FreeCounter />
      </Screen>
    );
  }
  const item = library.getItem(Number(params.item));
  if (!item || !isCountable(item)) return <RedirectToIndex />;
  return (
    <ReadingScreen title={t`Counter`}>
      <ItemCounter item={item} />
    </ReadingScreen>
  );
}
