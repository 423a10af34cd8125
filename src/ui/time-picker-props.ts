export interface TimePickerProps {
  /** The accessible name. */
  readonly label: string;
  /** Null while a browser's input is incomplete. */
  readonly minuteOfDay: number | null;
  readonly onChange: (minuteOfDay: number | null) => void;
  /** Used on Android. The other pickers follow the system's format by themselves. */
  readonly formatTime: (minuteOfDay: number) => string;
  readonly is24Hour: boolean;
}
