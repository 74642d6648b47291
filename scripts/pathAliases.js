const { paths } = require('../tsconfig.json').compilerOptions;

/** The `paths` of tsconfig.json without their wildcards, for Babel and Jest. */
exports.DIRECTORY_BY_ALIAS = Object.fromEntries(
  Object.entries(paths).map(([alias, [directory]]) => [
    alias.replace('/*', ''),
    directory.replace('/*', ''),
  ]),
);
