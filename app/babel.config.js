module.exports = {
  // React Compiler stays off: its memoization can stop MobX observers from re-rendering.
  presets: [['babel-preset-expo', { 'react-compiler': false }]],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
};
