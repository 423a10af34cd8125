import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYERS } from '@/domain/book/occasion';
import {
  AFTER_PRAYER_CHAPTER_ID,
  type BookSetId,
  getChapterView,
} from '@/domain/practice/daily-set';
import { Text } from '@/ui/text';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { navigateToRecitation } from './navigation';

interface DailySetLink {
  readonly label: MessageDescriptor;
  readonly setIds: readonly BookSetId[];
  readonly open: () => void;
}

function createLink(setId: BookSetId, label: MessageDescriptor): DailySetLink {
  return { label, setIds: [setId], open: () => navigateToRecitation(getChapterView(setId)) };
}

const LINKS: readonly DailySetLink[] = [
  createLink('waking', msg`Waking`),
  createLink('morning', msg`Morning`),
  {
    label: msg({ message: 'Prayers', context: 'the set said after each prayer' }),
    setIds: PRAYERS,
    open: () => navigateToRecitation({ chapterId: AFTER_PRAYER_CHAPTER_ID, occasion: null }),
  },
  createLink('evening', msg`Evening`),
  createLink('sleep', msg`Sleep`),
  { label: msg`My set`, setIds: [], open: () => router.navigate('/recite/my-set') },
];

export const DailySetLinks = memo(function DailySetLinks({
  dueSetId,
}: {
  readonly dueSetId: BookSetId;
}): ReactElement {
  const { i18n } = useLingui();
  return (
    <View style={styles.links}>
      {LINKS.filter(({ setIds }) => !setIds.includes(dueSetId)).map(({ label, open }) => (
        <Touchable key={label.id} onPress={open} style={styles.link}>
          <Text variant="caption" tone="accent" align="center">
            {i18n._(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
