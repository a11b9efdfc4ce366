module.exports = {
  name: 'Tendling',
  slug: 'tendling',
  scheme: 'tendling',
  version: require('../package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};
