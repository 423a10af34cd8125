import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { NotoNaskhArabic_400Regular } from '@expo-google-fonts/noto-naskh-arabic/400Regular';
import { NotoNaskhArabic_600SemiBold } from '@expo-google-fonts/noto-naskh-arabic/600SemiBold';
import { ScheherazadeNew_400Regular } from '@expo-google-fonts/scheherazade-new/400Regular';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';

export const FONT_ASSETS = {
  notoNaskh: NotoNaskhArabic_400Regular,
  notoNaskhBold: NotoNaskhArabic_600SemiBold,
  amiri: Amiri_400Regular,
  scheherazade: ScheherazadeNew_400Regular,
  sourceSerif: SourceSerif4_400Regular,
  sourceSerifBold: SourceSerif4_600SemiBold,
};

export type FontName = keyof typeof FONT_ASSETS;
