import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanId } from '@/domain/billing/entitlement';
import type { Product } from '@/domain/ports/billing';
import { detectLanguage } from '@/domain/text/script';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { PLAN_TEXTS } from './plan-texts';

interface PlanPickerProps {
  readonly products: readonly Product[];
  readonly value: PlanId;
  readonly onChange: (plan: PlanId) => void;
}

export function PlanPicker({ products, value, onChange }: PlanPickerProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t`Plan`} style={styles.group}>
      {products.map(({ plan, price }) => {
        const isSelected = plan === value;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(plan)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              icon={isSelected ? 'CircleCheck' : 'Circle'}
              tone={isSelected ? 'accent' : 'muted'}
            />
            <View style={styles.texts}>
              <View style={styles.headline}>
                <Text variant="heading">{t(PLAN_TEXTS[plan].name)}</Text>
                <Text variant="heading" language={detectLanguage(price, 'en')}>
                  {price}
                </Text>
              </View>
              <Text variant="caption" tone="muted">
                {t(PLAN_TEXTS[plan].period)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { borderTopWidth: 1, borderColor: colors.rule },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.accentWash },
  texts: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
}));
