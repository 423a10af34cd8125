import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RedirectToIndex } from '@/features/common/redirect-to-index';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';

import { CustomItemEditor } from './custom-item-editor';

export function EditCustomItemScreen(): ReactElement {
  const itemId = Number(useLocalSearchParams<{ item: string }>().item);
  const item = useObservable(useServices().library.customItems).get(itemId);
  return item ? <CustomItemEditor key={item.id} item={item} /> : <RedirectToIndex />;
}
