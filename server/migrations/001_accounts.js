// Accounts, sign-in and the state that server processes share.

export async function up(knex) {
  await knex.raw(`
    CREATE DOMAIN kopecks AS bigint CHECK (VALUE BETWEEN 0 AND 99999999999);
    CREATE DOMAIN quantity AS numeric(10, 3) CHECK (VALUE > 0);
    CREATE DOMAIN clock_time AS text CHECK (VALUE ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');
    CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^[+][1-9][0-9]{6,14}$');
    CREATE DOMAIN required_text AS text CHECK (btrim(VALUE) <> '');

    CREATE TABLE accounts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      contact text NOT NULL UNIQUE,
      plan text NOT NULL CHECK (plan IN ('free', 'pro')),
      pro_until date,
      logo_path text,
      industry text,
      language text NOT NULL CHECK (language IN ('ru', 'en')),
      time_zone text NOT NULL,
      morning_time clock_time,
      business_name text NOT NULL,
      business_phone phone_number,
      legal_form text NOT NULL
        CHECK (legal_form IN ('individual', 'self_employed', 'sole_proprietor', 'company')),
      legal_name text NOT NULL,
      legal_address text NOT NULL,
      inn text NOT NULL,
      kpp text NOT NULL,
      ogrn text NOT NULL,
      signer_name text NOT NULL,
      details text NOT NULL,
      bank_name text NOT NULL,
      bank_bik text NOT NULL,
      bank_account text NOT NULL,
      bank_correspondent_account text NOT NULL,
      vat_rate smallint CHECK (vat_rate BETWEEN 1 AND 99),
      warranty_months smallint CHECK (warranty_months >= 0),
      contract_terms text NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      updated_at timestamptz NOT NULL,
      field_timestamps jsonb,
      sync_version bigint NOT NULL DEFAULT 0,
      last_sync_version bigint NOT NULL DEFAULT 0,
      last_commit_id uuid,
      last_order_number integer NOT NULL DEFAULT 0,
      -- The count of sync responses that held a rejection.
      fencing_token bigint NOT NULL DEFAULT 0,
      -- Updates that were acknowledged until this time may be missing from acknowledged_entries.
      pruned_until timestamptz
    );

    -- Tells a deleted account from one that a restored backup lacks.
    CREATE TABLE deleted_accounts (id uuid PRIMARY KEY);

    CREATE TABLE sign_in_codes (
      subject_hash text PRIMARY KEY,
      code_hash text,
      expires_at timestamptz,
      failure_count integer NOT NULL DEFAULT 0,
      locked_until timestamptz,
      updated_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      refresh_token_hash text NOT NULL UNIQUE,
      device_name text NOT NULL DEFAULT '',
      platform text CHECK (platform IN ('android', 'ios', 'web')),
      created_at timestamptz NOT NULL DEFAULT now(),
      last_used_at timestamptz NOT NULL DEFAULT now(),
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (account_id);

    CREATE TABLE session_tokens (
      token_hash text PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON session_tokens (session_id);

    -- The layout of rate-limiter-flexible. Unlogged, so that counting a request waits for no disk write.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE rate_limits, session_tokens, sessions, sign_in_codes, deleted_accounts, accounts;
    DROP DOMAIN kopecks, quantity, clock_time, phone_number, required_text;
  `);
}
