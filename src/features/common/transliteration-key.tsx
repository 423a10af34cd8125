import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

const LETTERS = [
  { latin: 'ā', arabic: 'ا', sound: msg`A long a` },
  { latin: 'ī', arabic: 'ي', sound: msg`A long i, as in “machine”` },
  { latin: 'ū', arabic: 'و', sound: msg`A long u, as in “rule”` },
  { latin: 'th', arabic: 'ث', sound: msg`As in “think”` },
  { latin: 'dh', arabic: 'ذ', sound: msg`Like th in “this”` },
  { latin: 'sh', arabic: 'ش', sound: msg`As in “ship”` },
  { latin: 'kh', arabic: 'خ', sound: msg`Like ch in Scottish “loch”` },
  { latin: 'gh', arabic: 'غ', sound: msg`Close to the French r` },
  { latin: 'q', arabic: 'ق', sound: msg`A k made far back in the mouth` },
  { latin: 'ḥ', arabic: 'ح', sound: msg`A strong h, from the middle of the throat` },
  { latin: 'ṣ', arabic: 'ص', sound: msg`A heavy s` },
  { latin: 'ḍ', arabic: 'ض', sound: msg`A heavy d` },
  { latin: 'ṭ', arabic: 'ط', sound: msg`A heavy t` },
  { latin: 'ẓ', arabic: 'ظ', sound: msg`A heavy dh` },
  { latin: 'ʿ', arabic: 'ع', sound: msg`A voiced tightening of the throat` },
  { latin: 'ʾ', arabic: 'ء', sound: msg`The catch in “uh-oh”` },
];

/** Has the page margin as its own padding. */
export function TransliterationKey(): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.key}>
      <Text>
        {t`The transliteration spells what is said aloud. Words run together, and lose their endings at a pause. Hold a doubled letter for longer.`}
      </Text>
      <View role="list">
        {LETTERS.map(({ latin, arabic, sound }) => (
          <View key={latin} role="listitem" accessible style={styles.row}>
            <Text variant="heading" tone="accent" language="en" style={styles.letter}>
              {latin}
            </Text>
            <Text language="ar" style={styles.letter}>
              {arabic}
            </Text>
            <Text variant="caption" style={styles.sound}>
              {t(sound)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t`It is an aid, and does not show the rules of tajwid. The sounds are best learnt from a teacher.`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  key: { gap: SPACE.md, paddingHorizontal: PAGE_MARGIN },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  letter: { width: 48 },
  sound: { flex: 1 },
}));
