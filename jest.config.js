// West of UTC, where a date that passes through UTC slips by a day.
process.env.TZ = 'America/Los_Angeles';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // It exports itself only for `import`.
  '^jsonriver$': '<rootDir>/node_modules/jsonriver/dist/index.js'
};
const NATIVE = '<rootDir>/test/support/native';
const SCRIPTS = '\\.[jt]sx?$';

/** Packages that ship ES modules, JSX or Flow. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'react-freeze',
  'its-fine',
  '@rn-primitives',
  '@shopify',
  '@gorhom',
  'standard-navigation',
  'jsonriver',
  'lucide',
  'victory-native',
  'd3-',
  'internmap'
];

function phoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller }] = preset.transform[SCRIPTS];
  // As Metro compiles for a phone, which the preset alone does not.
  const forHermes = [babel, { caller: { ...caller, engine: 'hermes' } }];
  return {
    displayName: platform,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs'],
    moduleNameMapper,
    resolver: `${NATIVE}/resolver.js`,
    testEnvironment: `${NATIVE}/environment.js`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    testPathIgnorePatterns: platform === 'ios' ? ['/android-[^/]*$'] : [],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup'
    ],
    setupFilesAfterEnv: [`${NATIVE}/setup.ts`],
    transform: {
      ...preset.transform,
      [SCRIPTS]: forHermes,
      '\\.mjs$': forHermes,
      '\\.css$': `${NATIVE}/css-transformer.js`
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/'
    ]
  };
}

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!jsonriver)'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper
    },
    phoneProject('ios'),
    phoneProject('android')
  ]
};
