const areas = [
  'Auth',
  'Today',
  'Flow',
  'Patients',
  'Practice',
  'Accounts',
  'Settings',
];

// A layer imports only from itself and the layers listed after it.
const layers = [
  ['routes'],
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['shared/redux'],
  ['services'],
  ['shared/utils', 'styles'],
].map(directories => directories.map(directory => `./src/${directory}`));

const zones = [
  { target: './src', from: './dev' },
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
  })),
  ...areas.map(area => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'server/.venv', '**/generated/**'],
  settings: { 'import/ignore': ['node_modules'] },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'react-native/no-inline-styles': 'error',
        'react-native/no-color-literals': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones }],
      },
    },
  ],
};
