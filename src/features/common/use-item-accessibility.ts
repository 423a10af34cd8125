import { useLingui } from '@lingui/react/macro';
import { Platform, type ViewProps } from 'react-native';

import type { Item } from '@/domain/book/item';
import { detectLanguage } from '@/domain/text/script';
import { announceMessage } from '@/ui/announce';

import type { ItemAction } from './use-item-actions';
import { useItemLabels } from './use-item-labels';
import { useSetting } from './use-setting';

interface Counter {
  readonly status?: string;
  readonly onPress: () => void;
}

function joinSentences(sentences: readonly (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join('. ');
}

/** Props that make an item one screen reader stop on a phone, with its actions attached. */
export function useItemAccessibility(
  item: Item,
  itemActions: readonly ItemAction[],
  counter?: Counter,
): ViewProps {
  const { t } = useLingui();
  const { text, status, name, note, virtue, sources } = useItemLabels(item);
  const showMeaning = useSetting('showMeaning');
  const showTransliteration = useSetting('showTransliteration');
  // Browsers have no custom actions. There, a screen reader can move from article to article.
  if (Platform.OS === 'web') return { role: 'article' };

  const details = [
    showTransliteration && item.transliteration,
    showMeaning && item.meaning,
    virtue,
    ...sources,
  ];
  const actions = [
    ...(counter ? [{ name: 'activate', label: t`Count one`, run: counter.onPress }] : []),
    {
      name: 'details',
      label: t`Read the meaning and source`,
      run: () => announceMessage(joinSentences(details)),
    },
    ...itemActions,
  ];
  return {
    accessible: true,
    accessibilityLabel: joinSentences([status, name, note, text]),
    accessibilityLanguage: detectLanguage(text, 'ar'),
    // Unlike a value, a hint is not spoken again each time that it changes.
    accessibilityHint: counter?.status,
    accessibilityActions: actions.map(({ name: actionName, label }) => ({
      name: actionName,
      label,
    })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find((action) => action.name === nativeEvent.actionName)?.run(),
    // iOS reports a double tap here, not as the `activate` action.
    onAccessibilityTap: counter?.onPress,
  };
}
