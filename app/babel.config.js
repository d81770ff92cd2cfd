/**
 * TypeScript defines a class field that has no initializer, but Expo's preset deletes it, and MobX
 * cannot observe a field that does not exist. This gives each such field the value `undefined`.
 */
function initializeClassFields({ types }) {
  return {
    visitor: {
      Class({ node }) {
        for (const member of node.body.body) {
          if (types.isClassProperty(member) && !member.declare && !member.abstract) {
            member.value ??= types.buildUndefinedNode();
            member.definite = false;
          }
        }
      },
    },
  };
}

function isProjectFile(filename) {
  return filename !== undefined && !filename.includes('node_modules');
}

module.exports = {
  // React Compiler stays off: its memoization can stop MobX observers from re-rendering.
  presets: [['babel-preset-expo', { 'react-compiler': false }]],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  overrides: [{ test: isProjectFile, plugins: [initializeClassFields] }],
  // Metro implements `import()`, but Jest's CommonJS runtime does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
