import type { ReactElement } from 'react';

import { AlertText } from './alert-text';

interface FieldErrorProps {
  readonly message: string | undefined;
  readonly id?: string;
}

export function FieldError({ message, id }: FieldErrorProps): ReactElement | null {
  return message ? <AlertText id={id} message={message} variant="caption" tone="danger" /> : null;
}
