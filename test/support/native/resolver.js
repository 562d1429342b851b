const resolveForReactNative = require(
  require('jest-expo/jest-preset').resolver
);
const resolveForWorklets = require('react-native-worklets/jest/resolver');

/** React Native itself, NativeWind's runtime and the test tools. */
const UNSTYLED =
  /node_modules[\\/](react-native|react-native-css|@react-native[\\/]jest-preset|jest-expo|@testing-library)([\\/]|$)|test[\\/]support[\\/]native$/;

/** Like Metro. A CommonJS build's worklets would capture whole modules. */
const packageFilter = json =>
  typeof json['react-native'] === 'string'
    ? { ...json, main: json['react-native'] }
    : json;

module.exports = (request, options) => {
  // NativeWind's Metro config hands everyone else its own primitives.
  const name =
    request === 'react-native' && !UNSTYLED.test(options.basedir)
      ? 'react-native-css/components'
      : request;
  // Jest takes one resolver, and each of these two libraries brings its own.
  return resolveForWorklets(name, {
    ...options,
    defaultResolver: (_, { extensions }) =>
      resolveForReactNative(name, { ...options, extensions, packageFilter })
  });
};
