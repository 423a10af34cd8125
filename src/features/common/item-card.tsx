import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCountable } from '@/domain/practice/completion';
import type { Step } from '@/domain/practice/recitation';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { CountButton } from './count-button';
import { ItemMenu } from './item-menu';
import { ItemSource } from './item-source';
import { ItemText } from './item-text';
import { useServices } from './services-context';
import { useItemAccessibility } from './use-item-accessibility';
import { useItemActions } from './use-item-actions';
import { useLocalization } from './use-localization';
import { useTapReporter } from './use-tap-reporter';

interface ItemCardProps {
  readonly step: Step;
  readonly count: number;
  /** The sequence that the card belongs to, whose end has its own signal. */
  readonly steps?: readonly Step[];
}

/** An item with its source, its count and its actions. */
export const ItemCard = memo(function ItemCard({
  step,
  count,
  steps,
}: ItemCardProps): ReactElement {
  const { item } = step;
  const { t } = useLingui();
  const { counting } = useServices();
  const { formatNumber } = useLocalization();
  const reportTap = useTapReporter();
  const { primary, secondary } = useItemActions(step);

  const remainingCount = formatNumber(item.repeat - count);
  const counter = isCountable(item) && {
    status: count >= item.repeat ? t`Done` : t`${remainingCount} left`,
    onPress: () => reportTap(counting.addTap(step, { steps, stopsAtTarget: true })),
  };
  const accessibilityProps = useItemAccessibility(
    item,
    [...primary, ...secondary],
    counter || undefined,
  );

  return (
    <View {...accessibilityProps} style={styles.card} testID={`item-${item.id}`}>
      <ItemText item={item} />
      <View style={styles.footer}>
        <View style={styles.source}>
          <ItemSource item={item} />
        </View>
        {counter && <Text variant="label" tone="muted">{`×${formatNumber(item.repeat)}`}</Text>}
      </View>
      <View style={styles.controls}>
        <View style={styles.actions}>
          {primary.map(({ name, label, icon, isActive, run }) => (
            <IconButton
              key={name}
              icon={icon}
              size={20}
              label={label}
              tone={isActive ? 'accent' : 'muted'}
              isFilled={isActive}
              onPress={run}
              testID={`${name}-${item.id}`}
            />
          ))}
          <ItemMenu actions={secondary} />
        </View>
        {counter && <CountButton {...counter} item={item} count={count} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.md,
    marginTop: SPACE.md,
    marginBottom: SPACE.sm,
  },
  source: { flex: 1 },
  // On a narrow screen the count button gets a full line above the actions.
  controls: { flexDirection: 'row', flexWrap: 'wrap-reverse' },
  // The margin aligns the first icon, not its touch target, with the text.
  actions: { flexGrow: 100, flexDirection: 'row', marginStart: -14 },
});
