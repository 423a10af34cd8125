const { formatter } = require('@lingui/format-po');

// One catalogue per feature and language, compiled into one module per language.
module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'ar'],
  catalogs: [
    {
      path: '<rootDir>/src/shell/catalogues/{locale}/{name}',
      include: ['<rootDir>/src/features/{name}/'],
    },
    { path: '<rootDir>/src/shell/catalogues/{locale}/shell', include: ['<rootDir>/src/shell/'] },
    { path: '<rootDir>/src/shell/catalogues/{locale}/ui', include: ['<rootDir>/src/ui/'] },
  ],
  catalogsMergePath: '<rootDir>/src/shell/catalogues/compiled/{locale}',
  compileNamespace: 'ts',
  format: formatter({ origins: false }),
};
