import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { PAGE_MARGIN } from '@/ui/tokens';

import { SettingSwitch } from './setting-switch';

export function CounterSection(): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`Counter`}>
      <SettingSwitch name="vibration" title={t`Vibration`} />
      <SettingSwitch name="tapTick" title={t`Tick on every tap`} />
      <SettingSwitch name="tapSound" title={t`Tap sound`} />
      <Text variant="caption" tone="muted" style={{ paddingHorizontal: PAGE_MARGIN }}>
        {t`A vibration tells you that a count is complete. The tick is a lighter touch, felt as you count.`}
      </Text>
    </Section>
  );
}
