import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CALCULATION_METHODS, type CalculationMethod } from '@/domain/prayer/prayer-settings';
import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';

import { METHOD_NAMES } from './method-names';

interface MethodSheetProps {
  readonly selectedMethod: CalculationMethod;
  readonly onClose: () => void;
}

export function MethodSheet({ selectedMethod, onClose }: MethodSheetProps): ReactElement {
  const { t } = useLingui();
  const { prayer } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const selectMethod = (method: CalculationMethod): void => {
    onClose();
    prayer.updateSettings({ method }).catch(handleSaveFailure);
  };
  return (
    <Sheet title={t`Calculation method`} onClose={onClose}>
      <View role="radiogroup" aria-label={t`Calculation method`}>
        {CALCULATION_METHODS.map((method) => (
          <Row
            key={method}
            role="radio"
            aria-checked={method === selectedMethod}
            selectsOnFocus={false}
            title={t(METHOD_NAMES[method])}
            accessory={method === selectedMethod && <Icon icon="Check" tone="accent" />}
            onPress={() => selectMethod(method)}
          />
        ))}
      </View>
    </Sheet>
  );
}
