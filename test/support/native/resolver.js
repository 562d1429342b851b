const resolveForReactNative = require(
  require('jest-expo/jest-preset').resolver
);
const resolveForWorklets = require('react-native-worklets/jest/resolver');

/** Like Metro. A CommonJS build's worklets would capture whole modules. */
const packageFilter = json =>
  typeof json['react-native'] === 'string'
    ? { ...json, main: json['react-native'] }
    : json;

module.exports = (request, options) => {
  // Jest takes one resolver, and each of these two libraries brings its own.
  return resolveForWorklets(request, {
    ...options,
    defaultResolver: (_, { extensions }) =>
      resolveForReactNative(request, { ...options, extensions, packageFilter })
  });
};
