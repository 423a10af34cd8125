import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

import { LocateButton } from './locate-button';
import { openLocationScreen } from './navigation';

export function LocationPrompt(): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="Sunrise"
      title={t`Where do you pray?`}
      message={t`With a place set, each remembrance is offered at its time, and reminders can follow the prayers.`}
    >
      <LocateButton variant="primary" onFailure={openLocationScreen} />
      <Button
        variant="secondary"
        label={t`Choose a city`}
        onPress={openLocationScreen}
        testID="choose-city"
      />
      <Text variant="caption" tone="muted" align="center">
        {t`Your approximate location is read once. The app sends it nowhere.`}
      </Text>
    </EmptyState>
  );
}
