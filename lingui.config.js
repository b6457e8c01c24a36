const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'de', 'fr', 'pl'],
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: [
        'App.jsx',
        'adapters',
        'app',
        'components',
        'domain',
        'feedback',
        'hooks',
        'services',
      ],
    },
  ],
  compileNamespace: 'json',
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
};
