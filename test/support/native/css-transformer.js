// The module that NativeWind's Metro transformer writes for a stylesheet.
exports.process = () => ({
  code: `require('react-native-css/native-internal').StyleCollection.inject(
    JSON.parse(globalThis.stylesheetJson)
  );`
});
