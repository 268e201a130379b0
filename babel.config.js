const path = require('node:path');
const {compilerOptions} = require('./tsconfig.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.posix.dirname(pattern),
    path.posix.dirname(target),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias}],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
};
