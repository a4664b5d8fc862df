// What the server remembers of past sync requests.

export async function up(knex) {
  await knex.raw(`
    -- Ids of updates and deletes, so that a replayed entry changes nothing.
    CREATE TABLE acknowledged_entries (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id uuid NOT NULL,
      prunable_since timestamptz,
      PRIMARY KEY (account_id, id)
    );
    CREATE INDEX ON acknowledged_entries (prunable_since);

    -- Earlier values of accounts.last_commit_id. A cursor with an unknown id reveals a restored backup.
    CREATE TABLE commits (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id uuid NOT NULL,
      replaced_at timestamptz NOT NULL,
      PRIMARY KEY (account_id, id)
    );
    CREATE INDEX ON commits (replaced_at);

    -- One row per delete entry. The record and its descendants carry its id as deletion_id.
    CREATE TABLE deletions (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id uuid NOT NULL,
      table_name text NOT NULL,
      record_id uuid NOT NULL,
      -- Unlike now(), this is read under the account's lock, so a child never expires after its parent.
      deleted_at timestamptz NOT NULL DEFAULT statement_timestamp(),
      PRIMARY KEY (account_id, id)
    );
    CREATE INDEX ON deletions (deleted_at);

    -- One row per deleted record. It outlives the record's content.
    CREATE TABLE tombstones (
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      id uuid NOT NULL,
      table_name text NOT NULL,
      sync_version bigint NOT NULL,
      PRIMARY KEY (account_id, id, table_name)
    );
    CREATE INDEX ON tombstones (account_id, sync_version);

    -- The format of Date.prototype.toISOString.
    CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE
      AS $$SELECT to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')$$;
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION format_timestamp;
    DROP TABLE tombstones, deletions, commits, acknowledged_entries;
  `);
}
