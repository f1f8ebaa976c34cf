const {
  INLINED_VARIABLES,
  getBuildCacheKey,
  validateReleaseApiUrl,
} = require('./buildEnvironment');

module.exports = function createBabelConfig(api) {
  api.cache.using(getBuildCacheKey);
  if (api.env('production')) {
    validateReleaseApiUrl(process.env.API_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: INLINED_VARIABLES }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
