import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withPlugins,
} from 'expo/config-plugins';

import { withAndroidStyleItem } from './with-android-style-item';

const name = 'colorAccent';

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (mod) => ({
    ...mod,
    modResults: AndroidConfig.Colors.assignColorValue(mod.modResults, { name, value }),
  });
}

/** Colours the time picker and the text selection handles, which default to teal. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(colors.light)],
    [withAndroidColorsNight, createColorMod(colors.dark)],
    [withAndroidStyleItem, { name, value: `@color/${name}` }],
  ]);

export default withAndroidAccentColor;
