import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { LocatorFailure } from '@/domain/ports/locator';
import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Button, type ButtonVariant } from '@/ui/button';

interface LocateButtonProps {
  readonly variant: ButtonVariant;
  readonly onSaved?: () => void;
  readonly onFailure: (failure: LocatorFailure) => void;
}

/** Neither callback runs if the reader has left the screen while waiting. */
export function LocateButton({ variant, onSaved, onFailure }: LocateButtonProps): ReactElement {
  const { t } = useLingui();
  const { prayer } = useServices();
  const navigation = useNavigation();
  const handleSaveFailure = useSaveFailureHandler();
  const [isLocating, setIsLocating] = useState(false);

  const locateDevice = async (): Promise<void> => {
    if (isLocating) return;
    setIsLocating(true);
    const outcome = await prayer.locateDevice().finally(() => setIsLocating(false));
    if (outcome === 'superseded' || !navigation.isFocused()) return;
    if (outcome === 'saved') onSaved?.();
    else onFailure(outcome);
  };

  return (
    <Button
      variant={variant}
      icon="LocateFixed"
      label={isLocating ? t`Finding your location…` : t`Use my location`}
      aria-busy={isLocating}
      onPress={() => void locateDevice().catch(handleSaveFailure)}
      testID="locate-device"
    />
  );
}
