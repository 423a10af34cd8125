export interface TapButtonProps {
  readonly label: string;
  /** The id of the element that describes the button in a browser. */
  readonly descriptionId: string;
  /** Describes the button on a phone. */
  readonly hint?: string;
  readonly onPress: () => void;
  readonly testID?: string;
}
