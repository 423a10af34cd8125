import { type ConfigPlugin, withInfoPlist, withPlugins } from 'expo/config-plugins';

const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    return mod;
  });

/** Expo applies expo-dev-client's plugin whenever it is installed, even where it is not linked. */
const withoutDevLauncher: ConfigPlugin = (config) =>
  withPlugins(config, [withoutLocalNetwork, ['expo-dev-client', { addGeneratedScheme: false }]]);

export default withoutDevLauncher;
