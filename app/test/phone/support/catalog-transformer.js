const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');

/** Compiles a Lingui catalog for Jest, as @lingui/metro-transformer does for Metro. */
module.exports = {
  process(source, filename) {
    const entries = Object.entries(formatter().parse(source, { filename }));
    const messages = Object.fromEntries(entries.map(([id, entry]) => [id, entry.translation]));
    return { code: createCompiledCatalog('en', messages, { namespace: 'cjs' }).source };
  },
};
