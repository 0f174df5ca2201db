const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '../client'), { isPublicConfig: true });

module.exports = { ...exp, name: 'Eightcount Dev', platforms: ['ios', 'android', 'web'], web: { output: 'single' } };
