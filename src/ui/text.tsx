import { createContext, memo, type ReactElement, use } from 'react';
import { type TextProps as NativeTextProps, Platform, StyleSheet } from 'react-native';

import { InlineElement, ParagraphElement } from './text-element';
import { createStyles, type TextLanguage, useTheme } from './theme';
import { TYPE_STYLES, type TextVariant } from './typography';

export type Tone = 'ink' | 'muted' | 'accent' | 'danger' | 'onAccentFill';

/** `start` and `end` follow the layout; `natural` is the side where the text's own language starts. */
export type TextAlignment = 'start' | 'end' | 'center' | 'natural';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly align?: TextAlignment;
  /** Defaults to the interface's language. Selects the font, direction and screen reader voice. */
  readonly language?: TextLanguage;
}

const ParentLanguageContext = createContext<TextLanguage | null>(null);

function getTextAlign(
  align: TextAlignment,
  isTextRtl: boolean,
  isLayoutRtl: boolean,
): 'left' | 'right' | 'center' {
  if (align === 'center') return 'center';
  const isRight = { start: isLayoutRtl, end: !isLayoutRtl, natural: isTextRtl }[align];
  // In an RTL layout, native Text swaps left and right. Browsers do not.
  const isSwapped = isLayoutRtl && Platform.OS !== 'web';
  return isRight === isSwapped ? 'left' : 'right';
}

/** Nested in another Text, it inherits whatever it does not set. Nest only around whole words. */
export const Text = memo(function Text({
  variant,
  tone,
  align = 'start',
  language,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const toneStyles = useToneStyles();
  const parentLanguage = use(ParentLanguageContext);
  const textLanguage = language ?? parentLanguage ?? theme.language;
  const typeStyles = TYPE_STYLES[textLanguage];

  if (parentLanguage) {
    const overrides = [variant && typeStyles[variant], tone && toneStyles[tone], style];
    return <InlineElement {...props} lang={language} style={overrides} />;
  }

  const paragraph = (
    <ParagraphElement
      maxFontSizeMultiplier={2}
      {...props}
      // The document already has the interface's language.
      lang={textLanguage === theme.language ? undefined : textLanguage}
      accessibilityLanguage={textLanguage}
      style={[
        typeStyles[variant ?? 'body'],
        toneStyles[tone ?? 'ink'],
        styles[textLanguage],
        styles[getTextAlign(align, textLanguage === 'ar', theme.isRtl)],
        style,
      ]}
    />
  );
  if (typeof props.children === 'string') return paragraph;
  return <ParentLanguageContext value={textLanguage}>{paragraph}</ParentLanguageContext>;
});

const useToneStyles = createStyles((colors) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  onAccentFill: { color: colors.onAccentFill },
}));

const styles = StyleSheet.create({
  ar: { writingDirection: 'rtl' },
  en: { writingDirection: 'ltr' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  center: { textAlign: 'center' },
});
