import type { ReactElement } from 'react';

import type { Settings } from '@/domain/settings/settings';
import { useSetting, useSettingsUpdater } from '@/features/common/use-setting';
import { SwitchRow } from '@/ui/switch';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface SettingSwitchProps {
  readonly name: BooleanSettingName;
  readonly title: string;
}

export function SettingSwitch({ name, title }: SettingSwitchProps): ReactElement {
  const value = useSetting(name);
  const updateSettings = useSettingsUpdater();
  return (
    <SwitchRow title={title} value={value} onChange={(isOn) => updateSettings({ [name]: isOn })} />
  );
}
