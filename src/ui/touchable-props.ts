import type { ViewProps } from 'react-native';

export interface TouchableProps extends Omit<ViewProps, `on${string}`> {
  readonly onPress: () => void;
  readonly disabled?: boolean;
  /**
   * `wash` tints the background, `fade` suits a control that has a fill of its own, and `overlay`
   * fades what lies under an empty control.
   */
  readonly pressEffect?: 'wash' | 'fade' | 'overlay';
  /** Whether an arrow key selects the radio button or tab that it focuses. Defaults to true. */
  readonly selectsOnFocus?: boolean;
}
