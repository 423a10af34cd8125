import { memo, type ReactElement, type ReactNode } from 'react';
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
import { useCountStatus } from './use-count-status';
import { useItemAccessibility } from './use-item-accessibility';
import { type ItemAction, useItemActions } from './use-item-actions';
import { useLocalization } from './use-localization';
import { useTapReporter } from './use-tap-reporter';

interface ItemCardProps {
  readonly step: Step;
  /** The sequence that the card belongs to, whose end has its own signal. */
  readonly steps?: readonly Step[];
}

interface AccessibleCardProps {
  readonly step: Step;
  readonly actions: readonly ItemAction[];
  readonly onCount: () => void;
  readonly children: ReactNode;
}

// Observes the count by itself, so that a tap does not render `children` again.
function AccessibleCard({ step, actions, onCount, children }: AccessibleCardProps): ReactElement {
  const { item } = step;
  const { status } = useCountStatus(step);
  const counter = isCountable(item) ? { status, onPress: onCount } : undefined;
  const accessibilityProps = useItemAccessibility(item, actions, counter);
  return (
    <View {...accessibilityProps} style={styles.card} testID={`item-${item.id}`}>
      {children}
    </View>
  );
}

/** An item with its source, its count and its actions. */
export const ItemCard = memo(function ItemCard({ step, steps }: ItemCardProps): ReactElement {
  const { item } = step;
  const { counting } = useServices();
  const { formatNumber } = useLocalization();
  const reportTap = useTapReporter();
  const { primary, secondary } = useItemActions(step);
  const addTap = (): void => reportTap(counting.addTap(step, { steps, stopsAtTarget: true }));

  return (
    <AccessibleCard step={step} actions={[...primary, ...secondary]} onCount={addTap}>
      <ItemText item={item} />
      <View style={styles.footer}>
        <ItemSource item={item} style={styles.source} />
        {isCountable(item) && (
          <Text variant="label" tone="muted">{`×${formatNumber(item.repeat)}`}</Text>
        )}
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
        {isCountable(item) && <CountButton step={step} onPress={addTap} />}
      </View>
    </AccessibleCard>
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
