import { dropDatabasesStartingWith } from '@eightcount/dev/server/databases';
import { createTemplateDatabase } from '@eightcount/dev/server/testServer';

export default async function setup(project) {
  const template = await createTemplateDatabase();
  project.provide('template', template);
  return () => dropDatabasesStartingWith(template);
}
