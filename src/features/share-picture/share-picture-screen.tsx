import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';

import { PictureComposer } from './picture-composer';

export function SharePictureScreen(): ReactElement {
  const { t } = useLingui();
  const itemId = Number(useLocalSearchParams<{ item: string }>().item);
  const item = useServices().library.getItem(itemId);
  if (!item) return <RedirectToIndex />;
  return (
    <Screen title={t`Share as a picture`}>
      <PictureComposer key={item.id} item={item} />
    </Screen>
  );
}
