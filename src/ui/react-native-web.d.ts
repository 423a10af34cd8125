import type { KeyboardEvent, ReactElement } from 'react';

// What react-native-web adds to React Native. Phones ignore these props.
declare module 'react-native' {
  export function unstable_createElement(
    tag: string,
    props: TextProps | ViewProps,
    options: { writingDirection: 'ltr' | 'rtl' },
  ): ReactElement;

  interface ViewProps {
    dir?: 'ltr' | 'rtl';
    'aria-current'?: 'page' | 'step' | 'date';
    'aria-pressed'?: boolean;
    'aria-describedby'?: string;
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface TextProps {
    'aria-level'?: number;
    tabIndex?: 0 | -1;
  }
  interface TextStyle {
    whiteSpace?: 'pre-wrap';
  }
  interface TextInputProps {
    dir?: 'ltr' | 'rtl' | 'auto';
    lang?: string;
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
  }
}
