import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { isItemComplete } from '@/domain/practice/completion';
import { type BookSetId, getChapterView } from '@/domain/practice/daily-set';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DAILY_SET_NAMES } from './names';
import { navigateToRecitation } from './navigation';
import { useServices } from './services-context';
import { useLocalization } from './use-localization';
import { useProgress } from './use-progress';

export function DueSetButton({ setId }: { readonly setId: BookSetId }): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { practice } = useServices();
  const { formatNumber } = useLocalization();
  const { steps } = useMemo(
    () => practice.getChapterRecitation(getChapterView(setId)),
    [practice, setId],
  );
  const { items, counts, isComplete } = useProgress(steps);
  const completedCount = items.filter((item) => isItemComplete(item, counts)).length;
  const done = formatNumber(completedCount);
  const total = formatNumber(items.length);
  const progressLabel = completedCount === 0 ? t`Due now` : t`${done} of ${total} done`;
  return (
    <Touchable
      onPress={() => navigateToRecitation(getChapterView(setId))}
      pressEffect="fade"
      style={styles.button}
      testID="due-set"
    >
      <View style={styles.texts}>
        <Text variant="heading" tone="onAccentFill" maxFontSizeMultiplier={1.5}>
          {i18n._(DAILY_SET_NAMES[setId])}
        </Text>
        <Text variant="caption" tone="onAccentFill" maxFontSizeMultiplier={1.5}>
          {isComplete ? t`Completed` : progressLabel}
        </Text>
        {completedCount > 0 && !isComplete && (
          <View style={styles.progressBar}>
            <View style={[styles.progress, { flex: completedCount }]} />
            <View
              style={[styles.progress, styles.remainder, { flex: items.length - completedCount }]}
            />
          </View>
        )}
      </View>
      <Icon
        icon={isComplete ? 'CircleCheck' : 'ArrowRight'}
        tone="onAccentFill"
        isDirectional={!isComplete}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentFill,
  },
  texts: { flex: 1 },
  progressBar: { flexDirection: 'row', marginVertical: SPACE.xs },
  progress: { height: 2, backgroundColor: colors.onAccentFill },
  remainder: { opacity: 0.25 },
}));
