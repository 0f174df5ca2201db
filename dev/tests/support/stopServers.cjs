const { once } = require('node:events');

module.exports = async () => {
  globalThis.testServers.disconnect();
  await once(globalThis.testServers, 'exit');
};
