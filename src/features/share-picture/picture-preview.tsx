import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PICTURE_WIDTH, type PictureLayout } from '@/domain/sharing/picture-layout';
import { createTheme, ThemeContext, useTheme } from '@/ui/theme';
import { PAGE_MARGIN } from '@/ui/tokens';

interface PicturePreviewProps {
  readonly layout: PictureLayout;
  readonly children: ReactNode;
}

/** Shows the full-size card in the light theme, scaled down to the available width. */
export function PicturePreview({ layout, children }: PicturePreviewProps): ReactElement {
  const { language } = useTheme();
  const lightTheme = useMemo(() => createTheme('light', language), [language]);
  const [availableWidth, setAvailableWidth] = useState(PICTURE_WIDTH);
  const scale = Math.min(1, availableWidth / PICTURE_WIDTH);
  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      style={[
        styles.preview,
        { height: layout.height * scale, opacity: layout.status === 'fitted' ? 1 : 0 },
      ]}
    >
      {/* Absolute, so that the preview's height does not constrain the card's. */}
      <View style={[styles.scaler, { transform: [{ scale }] }]}>
        <ThemeContext value={lightTheme}>{children}</ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { marginHorizontal: PAGE_MARGIN, alignItems: 'center', overflow: 'hidden' },
  scaler: { position: 'absolute', top: 0, width: PICTURE_WIDTH, transformOrigin: 'top' },
});
