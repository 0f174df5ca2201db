const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async ({ maxWorkers }) => {
  const servers = fork(path.join(__dirname, 'servers.ts'), [String(maxWorkers)], { execArgv: ['--import', 'tsx'] });
  globalThis.testServers = servers;

  const urls = await new Promise((resolve, reject) => {
    servers.once('message', resolve);
    servers.once('exit', () => reject(new Error('The test servers did not start')));
  });
  process.env.TEST_SERVER_URLS = urls.join();
};
