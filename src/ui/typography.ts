import { StyleSheet } from 'react-native';

import type { FontName } from './font-assets';
import type { TextLanguage } from './theme';

export type TextVariant = 'title' | 'heading' | 'body' | 'label' | 'caption';

interface TypeStyle {
  readonly fontFamily: FontName;
  readonly fontSize: number;
  readonly lineHeight: number;
}

export const TYPE_STYLES: Readonly<Record<TextLanguage, Record<TextVariant, TypeStyle>>> = {
  en: StyleSheet.create({
    title: { fontFamily: 'sourceSerifBold', fontSize: 24, lineHeight: 32 },
    heading: { fontFamily: 'sourceSerifBold', fontSize: 18, lineHeight: 24 },
    body: { fontFamily: 'sourceSerif', fontSize: 17, lineHeight: 24 },
    label: { fontFamily: 'sourceSerifBold', fontSize: 15, lineHeight: 20 },
    caption: { fontFamily: 'sourceSerif', fontSize: 14, lineHeight: 20 },
  }),
  ar: StyleSheet.create({
    title: { fontFamily: 'notoNaskhBold', fontSize: 25, lineHeight: 44 },
    heading: { fontFamily: 'notoNaskhBold', fontSize: 19, lineHeight: 33 },
    body: { fontFamily: 'notoNaskh', fontSize: 18, lineHeight: 31 },
    label: { fontFamily: 'notoNaskhBold', fontSize: 16, lineHeight: 28 },
    caption: { fontFamily: 'notoNaskh', fontSize: 15, lineHeight: 26 },
  }),
};
