// Only what Metro needs. The native apps are built from the parent's app.config.ts.
module.exports = {
  name: 'Acerto Certo',
  slug: 'acerto-certo',
  version: require('../package.json').version,
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/favicon.png', lang: 'pt-BR' },
};
