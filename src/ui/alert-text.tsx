import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

import { announceMessage } from './announce';
import { Text, type TextProps } from './text';

interface AlertTextProps extends Omit<TextProps, 'children'> {
  readonly message: string;
}

/** Text that a screen reader says as soon as it appears. */
export function AlertText({ message, ...props }: AlertTextProps): ReactElement {
  useEffect(() => {
    // Only browsers read out the alert role by themselves.
    if (Platform.OS !== 'web') announceMessage(message);
  }, [message]);

  return (
    <Text {...props} role="alert">
      {message}
    </Text>
  );
}
