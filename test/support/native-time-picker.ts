// Fakes the picker's Android modules. Import it before any module that imports the picker.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

const openDialog = jest.fn();

Object.assign(NativeModules, {
  RNCTimePicker: { open: openDialog },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

export async function pickTime(label: string, time: string) {
  const result = { timestamp: Date.parse(`2000-01-01T${time}Z`), utcOffset: 0 };
  const picker = screen.getByLabelText(label);
  if (Platform.OS === 'ios') return fireEvent(picker, 'change', { nativeEvent: result });
  openDialog.mockResolvedValueOnce({ ...result, action: 'timeSetAction' });
  await act(async () => fireEvent.press(picker));
}
