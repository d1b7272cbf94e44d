import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Client, escapeLiteral } from 'pg';

const MIGRATION_JOURNAL = `create schema drizzle;
create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);`;

async function insertsOf(client: Client): Promise<string[]> {
  const { rows: tables } = await client.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'drizzle') order by 1",
  );
  const inserts = [];
  for (const { name } of tables) {
    const { rows } = await client.query(`select to_json(held)::text as json from ${name} held`);
    const json = escapeLiteral(`[\n${rows.map((row) => row.json).join(',\n')}\n]`);
    if (rows.length > 0)
      inserts.push(
        `insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, ${json})`,
      );
  }
  return inserts;
}

/** Plain SQL that rebuilds a fully migrated database, and that any client can run. */
export async function dumpDatabase(client: Client): Promise<string> {
  const schema = readMigrationFiles({ migrationsFolder: 'server/db/migrations' }).flatMap(({ sql }) => sql);
  const inserts = await insertsOf(client);
  const { rows: counters } = await client.query(
    "select format('select setval(%L, %s);', format('%I.%I', schemaname, sequencename), last_value) as sql from pg_sequences where last_value is not null",
  );
  return [
    ...schema.map((statement) => statement.trim()),
    MIGRATION_JOURNAL,
    // One statement, so that references are checked only once every table is filled.
    `with ${inserts.map((insert, index) => `rows_${index} as (${insert})`).join(',\n')}\nselect;`,
    ...counters.map(({ sql }) => sql),
    '',
  ].join('\n');
}
