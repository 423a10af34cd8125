import type { KeyboardEvent } from 'react';

// Props that react-native-web forwards to the DOM, and that phones ignore.
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
    'aria-current'?: 'page' | 'step' | 'date';
    'aria-pressed'?: boolean;
    'aria-describedby'?: string;
  }
  interface PressableProps {
    onKeyDown?: (event: KeyboardEvent) => void;
  }
  interface TextProps {
    'aria-level'?: number;
    tabIndex?: 0 | -1;
  }
  interface TextInputProps {
    dir?: 'ltr' | 'rtl' | 'auto';
    lang?: string;
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
  }
}
