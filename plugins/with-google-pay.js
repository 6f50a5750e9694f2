const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const ENVIRONMENTS = ['TEST', 'PRODUCTION'];

function withWalletApi(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'com.google.android.gms.wallet.api.enabled',
      'true',
    );
    return manifestConfig;
  });
}

function withEnvironment(config, environment) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'GOOGLE_PAY_ENVIRONMENT',
      environment,
    );
    return gradleConfig;
  });
}

/**
 * Enables the Google Pay API and selects its environment. The package treats any value other than
 * "PRODUCTION" as "TEST", whose tokens cannot be charged, so `environment` is validated here.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ environment: 'TEST' | 'PRODUCTION' }>}
 */
module.exports = function withGooglePay(config, { environment }) {
  if (!ENVIRONMENTS.includes(environment)) {
    throw new Error(`GOOGLE_PAY_ENVIRONMENT must be TEST or PRODUCTION, received "${environment}"`);
  }
  return withEnvironment(withWalletApi(config), environment);
};
