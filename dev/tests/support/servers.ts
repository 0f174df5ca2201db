// Runs one real server for each Jest worker, until its parent lets go.
import { once } from 'node:events';
import { dropDatabasesStartingWith } from '../../server/databases';
import { createTemplateDatabase, startTestServer } from '../../server/testServer';

const parentGone = once(process, 'disconnect');
const template = await createTemplateDatabase();
const servers = [];
for (let worker = 1; worker <= Number(process.argv[2]); worker++) {
  servers.push(await startTestServer(`${template}_${worker}`, template));
}
process.send(servers.map((server) => server.url));

await parentGone;
await Promise.all(servers.map((server) => server.stop()));
await dropDatabasesStartingWith(template);
