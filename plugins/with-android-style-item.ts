import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

interface StyleItem {
  /** The style that gets the item. Defaults to the app's theme. */
  readonly parent?: { readonly name: string; readonly parent: string };
  readonly name: string;
  readonly value: string;
}

export const withAndroidStyleItem: ConfigPlugin<StyleItem> = (config, item) =>
  withAndroidStyles(config, (mod) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const options = { add: true, parent: getAppThemeGroup(), ...item };
    return { ...mod, modResults: assignStylesValue(mod.modResults, options) };
  });
