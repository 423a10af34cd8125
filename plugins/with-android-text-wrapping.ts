import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

import { withAndroidStyleItem } from './with-android-style-item';

const TEXT_STYLE = { name: 'Widget.App.TextView', parent: 'Widget.AppCompat.TextView' };

/**
 * Android 15 wraps text by its glyph bounds, while React Native measures it by advance widths.
 * An overhanging Arabic letter can then push the last word onto a line that is never shown.
 */
const withAndroidTextWrapping: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      withAndroidStyleItem,
      { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false' },
    ],
    [withAndroidStyleItem, { name: 'android:textViewStyle', value: `@style/${TEXT_STYLE.name}` }],
  ]);

export default withAndroidTextWrapping;
