import {startPostgres} from './postgres';

export default async function setup(project) {
  const postgres = await startPostgres({max_connections: '200'});
  project.provide('postgresUrl', postgres.url);
  return () => postgres.remove();
}
