const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel writes these values into the code, but Metro's cache key leaves them out.
const publicSettings = Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort();
config.cacheVersion = JSON.stringify(publicSettings);
config.maxWorkers = 2;

// Xcode and Gradle both bundle through here, so neither can make a release that reaches no server.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, ...rest) => {
  const isPhoneRelease = !options.dev && ['android', 'ios'].includes(options.platform);
  if (isPhoneRelease && !/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      "A phone release needs the server's https address. " +
        'Set EXPO_PUBLIC_SERVER_URL in app/.env or the environment, as docs/phones.md shows.',
    );
  }
  return getTransformOptions(entryPoints, options, ...rest);
};

module.exports = config;
