import {
  type ComponentType,
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, type TextLanguage, useTheme } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { TYPE_STYLES } from './typography';

export type InputHandle = TextInput;
export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<InputHandle> }>;

/** A sheet provides its own text input, which lifts the sheet above the keyboard. */
export const InputComponentContext = createContext<{ Component: InputComponent }>({
  Component: TextInput,
});

// For Arabic typed into an English field. Phones take only one family, and use their own fallback.
const FALLBACK_FONTS = Platform.OS === 'web' ? `, ${TYPE_STYLES.ar.body.fontFamily}` : '';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  readonly label: string;
  /** Defaults to the interface's language. Selects the font and alignment. */
  readonly language?: TextLanguage;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly ref?: Ref<InputHandle>;
}

/** The bordered box of a text field. */
export function Input({
  label,
  language,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { Component } = use(InputComponentContext);
  const [isFocused, setIsFocused] = useState(false);
  const inputLanguage = language ?? theme.language;
  const { fontFamily, fontSize } = TYPE_STYLES[inputLanguage].body;
  // Unlike Text, TextInput does not swap left and right in an RTL layout.
  const textAlign = inputLanguage === 'ar' ? 'right' : 'left';
  return (
    <View
      style={[styles.box, isFocused && styles.focused, props['aria-invalid'] && styles.invalid]}
    >
      {leading}
      <Component
        maxFontSizeMultiplier={2}
        {...props}
        aria-label={label}
        lang={inputLanguage === theme.language ? undefined : inputLanguage}
        keyboardAppearance={theme.scheme}
        placeholderTextColor={theme.colors.muted}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily: fontFamily + FALLBACK_FONTS, fontSize, textAlign },
          props.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
