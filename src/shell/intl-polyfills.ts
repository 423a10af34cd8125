// Hermes has no Intl.PluralRules, which Lingui's plurals need. FormatJS's polyfill would also need
// Intl.Locale, whose tables are evaluated before the first screen.
import 'intl-pluralrules';
