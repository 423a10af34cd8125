import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/features/common/services-context';

import { CustomItemEditor } from './custom-item-editor';

export function NewCustomItemScreen(): ReactElement {
  // Read once, since saving the last allowed item must not redirect.
  const [wasFull] = useState(useServices().customItems.isFull.get);
  return wasFull ? <Redirect href="/my-supplications" /> : <CustomItemEditor />;
}
