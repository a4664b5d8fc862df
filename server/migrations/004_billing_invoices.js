// The operator's invoices for Pro.

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE billing_invoices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
      number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
      date date NOT NULL,
      period text NOT NULL CHECK (period IN ('month', 'year')),
      amount_kopecks kopecks NOT NULL CHECK (amount_kopecks > 0),
      language text NOT NULL CHECK (language IN ('ru', 'en')),
      payer jsonb NOT NULL,
      paid_at timestamptz,
      -- The account's pro_until after this payment.
      pro_until date CHECK (pro_until IS NULL OR paid_at IS NOT NULL)
    );
    CREATE INDEX ON billing_invoices (account_id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE billing_invoices');
}
