import 'tsx/cjs';

import { createAppConfig } from '../app.config';

// Installs beside the release, and loads its JavaScript from Metro over the network.
export default createAppConfig({
  rootPath: '..',
  identifierSuffix: '.dev',
  nameSuffix: ' (dev)',
  needsInternet: true,
});
