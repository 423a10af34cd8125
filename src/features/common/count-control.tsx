import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TapButton } from '@/ui/tap-button';

interface CountControlProps {
  readonly onTap: () => void;
  readonly accessibilityHint?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly readoutStyle: StyleProp<ViewStyle>;
  readonly testID?: string;
  readonly buttonTestID?: string;
  /** The readout. */
  readonly children: ReactNode;
}

/**
 * A count's readout, covered by a transparent button that adds one. They are siblings so that the
 * button's name never changes: a screen reader stays quiet, and can read the count on its own.
 */
export function CountControl(props: CountControlProps): ReactElement {
  const { t } = useLingui();
  const readoutId = useId();
  return (
    <View style={[styles.control, props.style]} testID={props.testID}>
      <View accessible id={readoutId} style={props.readoutStyle}>
        {props.children}
      </View>
      <TapButton
        label={t`Count one`}
        descriptionId={readoutId}
        hint={props.accessibilityHint}
        onPress={props.onTap}
        testID={props.buttonTestID}
      />
    </View>
  );
}

const styles = StyleSheet.create({ control: { flexGrow: 1, userSelect: 'none' } });
