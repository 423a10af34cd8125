import { Platform } from 'react-native';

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
