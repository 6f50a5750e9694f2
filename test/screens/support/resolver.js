const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/**
 * Firebase resolves to its Node builds, which can reach the emulators from Jest. Auth keeps its
 * React Native build, so that tests cover the session's persistence.
 */
function getConditions(request, conditions) {
  if (request === '@firebase/auth') return conditions;
  if (/^@?firebase/.test(request)) return ['node', 'require', 'default'];
  return conditions && [...conditions, 'node'];
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
