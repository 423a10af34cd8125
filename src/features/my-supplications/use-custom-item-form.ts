import { type Ref, useRef, useState } from 'react';

import type { CustomItem } from '@/domain/custom-items/custom-item';
import {
  CUSTOM_ITEM_FIELDS,
  type CustomItemField,
  type CustomItemInput,
  type CustomItemValues,
  parseCustomItemInput,
} from '@/domain/custom-items/custom-item-input';
import type { Language } from '@/domain/language';
import { detectLanguage } from '@/domain/text/script';
import { useLocalization } from '@/features/common/use-localization';
import type { InputHandle } from '@/ui/input';

import { useFieldErrorFormatter } from './use-field-error-formatter';

interface FieldProps {
  readonly ref: Ref<InputHandle>;
  readonly value: string;
  readonly language: Language;
  readonly error: string | undefined;
  readonly onChangeText: (value: string) => void;
  readonly testID: string;
}

interface CustomItemForm {
  readonly isChanged: boolean;
  readonly getFieldProps: (field: CustomItemField) => FieldProps;
  /** Returns the values, or else shows every error, focuses the first, and returns null. */
  readonly validateForm: () => CustomItemValues | null;
}

export function useCustomItemForm(item: CustomItem | undefined): CustomItemForm {
  const { language, formatNumber } = useLocalization();
  const formatError = useFieldErrorFormatter();
  const [initialInput] = useState<CustomItemInput>({
    text: item?.text ?? '',
    repeat: formatNumber(item?.repeat ?? 1),
    title: item?.title ?? '',
    source: item?.source ?? '',
  });
  const [input, setInput] = useState(initialInput);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputHandles = useRef<Partial<Record<CustomItemField, InputHandle | null>>>({});
  const { values, errors } = parseCustomItemInput(input);

  return {
    isChanged: CUSTOM_ITEM_FIELDS.some((field) => input[field] !== initialInput[field]),
    getFieldProps(field) {
      const error = errors[field];
      // Fields have no maxLength, which would silently cut pasted text, so excess shows at once.
      const isErrorShown = error && (wasSubmitted || error.kind === 'tooLong');
      return {
        ref: (handle) => void (inputHandles.current[field] = handle),
        value: input[field],
        language: detectLanguage(input[field], language),
        error: isErrorShown ? formatError(error) : undefined,
        onChangeText: (value) => setInput((current) => ({ ...current, [field]: value })),
        testID: `custom-${field}-input`,
      };
    },
    validateForm() {
      setWasSubmitted(true);
      const invalidField = CUSTOM_ITEM_FIELDS.find((field) => errors[field]);
      if (invalidField) inputHandles.current[invalidField]?.focus();
      return values;
    },
  };
}
