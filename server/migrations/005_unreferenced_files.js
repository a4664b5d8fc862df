// Media files that no row refers to. Clean-up deletes each one after delete_after.

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE unreferenced_files (
      key text PRIMARY KEY,
      delete_after timestamptz NOT NULL
    );
    CREATE INDEX ON unreferenced_files (delete_after);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE unreferenced_files');
}
