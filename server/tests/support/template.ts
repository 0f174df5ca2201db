import { dropDatabasesStartingWith } from '@eightcount/dev/server/databases';
import { buildServer } from '@eightcount/dev/server/processes';
import { createTemplateDatabase } from '@eightcount/dev/server/testServer';

export default async function setup(project) {
  buildServer();
  const template = await createTemplateDatabase();
  project.provide('template', template);
  return () => dropDatabasesStartingWith(template);
}
