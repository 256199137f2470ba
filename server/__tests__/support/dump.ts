import type { TestServer } from './testServer';

/** Every row of every table of ours, as text. */
export async function dumpDatabase(app: TestServer) {
  const tables = await app.sql(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'spatial_ref_sys'`);
  const rows = await Promise.all(
    tables.map(({ name }) => app.sql(`SELECT t::text FROM ${name} t`)),
  );
  return JSON.stringify(rows);
}
