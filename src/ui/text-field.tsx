import { type ReactElement, useId } from 'react';
import { View } from 'react-native';

import { FieldError } from './field-error';
import { Input, type InputProps } from './input';
import { Text } from './text';
import { SPACE } from './tokens';

interface TextFieldProps extends InputProps {
  readonly error?: string;
}

export function TextField({ error, ...props }: TextFieldProps): ReactElement {
  const errorId = useId();
  const hasError = error !== undefined;
  return (
    <View style={{ gap: SPACE.xs }}>
      <Text variant="label" tone="muted" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} aria-invalid={hasError} aria-describedby={hasError ? errorId : undefined} />
      <FieldError id={errorId} message={error} />
    </View>
  );
}
