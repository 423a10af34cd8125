import { useLingui } from '@lingui/react/macro';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/icon-button';
import { COLUMN_STYLE, SPACE } from '@/ui/tokens';

import { FontSizeControl } from './font-size-control';
import { Screen } from './screen';

/** A Screen whose top bar can reveal the font size slider. */
export function ReadingScreen({
  actions,
  children,
  ...props
}: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useLingui();
  const [isSliderVisible, setIsSliderVisible] = useState(false);
  const allActions = (
    <>
      {actions}
      <IconButton
        icon="ALargeSmall"
        label={t`Text size`}
        tone={isSliderVisible ? 'accent' : 'muted'}
        aria-expanded={isSliderVisible}
        onPress={() => setIsSliderVisible(!isSliderVisible)}
      />
    </>
  );
  return (
    <Screen {...props} actions={allActions}>
      {isSliderVisible && (
        <View style={styles.slider}>
          <FontSizeControl />
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  slider: { ...COLUMN_STYLE, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
