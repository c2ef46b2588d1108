const productConfig = require('@mizan/mobile/app.config');

/** The product's configuration under another id, so that both can be installed on one phone. */
module.exports = {
  ...productConfig,
  name: 'Mizan Dev',
  slug: 'mizan-dev',
  platforms: [...productConfig.platforms, 'web'],
  ios: { ...productConfig.ios, bundleIdentifier: `${productConfig.ios.bundleIdentifier}.dev` },
  android: { ...productConfig.android, package: `${productConfig.android.package}.dev` },
  web: { output: 'single' },
};
