import { NativeModules, Platform } from 'react-native';

// Hermes lacks these, so code that relies on Node's would pass here and throw on a phone.
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

MISSING_INTL_APIS.forEach((name) => Reflect.deleteProperty(Intl, name));

// Babel inlines this variable, but expo-router is not transformed.
Object.assign(process.env, { EXPO_OS: Platform.OS });

jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('../support/native-modal'),
);

// The library's own mock. The real sheet needs native view handles, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The time picker requires its Android modules at import, and jest-expo has no mocks of them.
for (const name of ['DatePicker', 'MaterialDatePicker', 'MaterialTimePicker', 'TimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// One copy for the router and for renderApp's launch URL, whichever of them is imported first.
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking') }));
