import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Confirm } from '@/ui/confirm';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

import { openLocationScreen } from './navigation';

export function LocationSection(): ReactElement {
  const { t } = useLingui();
  const { prayer } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title={t`Place`}>
      <Row icon="MapPin" title={t`Change place`} onPress={openLocationScreen} />
      <Row
        icon="MapPinOff"
        title={t`Remove place`}
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirm
          title={t`Remove this place?`}
          message={t`The daily remembrances will follow fixed clock hours, and reminders will no longer follow the prayers.`}
          confirmLabel={t`Remove place`}
          isDestructive
          onConfirm={() => void prayer.removeLocation().catch(handleSaveFailure)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
