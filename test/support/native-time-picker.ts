import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

/** Answers the system's time picker from its native side. */
export async function pickTime(label: string, time: string) {
  const result = { timestamp: Date.parse(`2000-01-01T${time}Z`), utcOffset: 0 };
  const picker = screen.getByLabelText(label);
  if (Platform.OS === 'ios') return fireEvent(picker, 'change', { nativeEvent: result });
  NativeModules.RNCTimePicker.open.mockResolvedValueOnce({ ...result, action: 'timeSetAction' });
  await act(async () => fireEvent.press(picker));
}
