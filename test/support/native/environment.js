const { readFileSync } = require('node:fs');
const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');
const { compile } = require('react-native-css/compiler');

const ReactNativeEnvironment = require(
  require('jest-expo/jest-preset').testEnvironment
);
const loadCanvasKit = require(
  require.resolve('canvaskit-wasm/bin/full/canvaskit', {
    paths: [require.resolve('@shopify/react-native-skia')]
  })
);

async function prepareGlobals() {
  const from = require.resolve('../../../src/theme/global.css');
  const { css } = await postcss([tailwind()]).process(readFileSync(from), {
    from
  });
  return {
    CanvasKit: await loadCanvasKit(),
    // As text, which is also how Metro hands it to a phone.
    stylesheetJson: JSON.stringify(compile(css).stylesheet()),
    /** What the compiler says about the rules that pass a test. */
    cssWarnings(keep) {
      const root = postcss.parse(css);
      root.walkRules(/^\./, rule => void (keep(rule) || rule.remove()));
      return compile(root.toString()).warnings();
    }
  };
}

let globals;

/** Adds what takes an await: Skia's engine and the compiled class names. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, await (globals ??= prepareGlobals()));
  }
};
