// The synced tables. Every key includes account_id, so a row can neither match nor refer to another account's row.

const ORDER_REFERENCE =
  'FOREIGN KEY (account_id, order_id) REFERENCES orders (account_id, id) ON DELETE CASCADE';

const COLUMNS_BY_TABLE = {
  clients: `
    name required_text NOT NULL,
    phone phone_number,
    address text NOT NULL,
    notes text NOT NULL,
    tags text[] NOT NULL,
    archived boolean NOT NULL,
    legal_name text NOT NULL,
    legal_address text NOT NULL,
    inn text NOT NULL,
    kpp text NOT NULL,
    ogrn text NOT NULL,
    signer_name text NOT NULL,
    details text NOT NULL,
    created_at timestamptz NOT NULL`,
  orders: `
    client_id uuid NOT NULL,
    order_number integer NOT NULL,
    title required_text NOT NULL,
    address text NOT NULL,
    status text NOT NULL
      CHECK (status IN ('new', 'scheduled', 'in_progress', 'completed', 'cancelled')),
    start_date date,
    deadline date,
    departure_time clock_time,
    payment_due date,
    tags text[] NOT NULL,
    archived boolean NOT NULL CHECK (NOT archived OR status IN ('completed', 'cancelled')),
    notes text NOT NULL,
    selected_variant integer NOT NULL CHECK (selected_variant > 0),
    variant_names jsonb NOT NULL,
    discount_percent numeric(5, 2) CHECK (discount_percent BETWEEN 0 AND 100),
    discount_kopecks kopecks CHECK (discount_kopecks IS NULL OR discount_percent IS NULL),
    agreed_advance_kopecks kopecks,
    agreed_estimate jsonb,
    contract_date date,
    certificate_date date,
    stage_certificates jsonb NOT NULL,
    invoices jsonb NOT NULL,
    deleted_documents jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (account_id, order_number),
    FOREIGN KEY (account_id, client_id) REFERENCES clients (account_id, id) ON DELETE CASCADE`,
  work_lines: `
    order_id uuid NOT NULL,
    variant integer NOT NULL CHECK (variant > 0),
    price_item_id uuid,
    name required_text NOT NULL,
    unit text NOT NULL,
    qty quantity NOT NULL,
    price_kopecks kopecks NOT NULL,
    section text NOT NULL,
    sort double precision NOT NULL,
    ${ORDER_REFERENCE}`,
  receipts: `
    order_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('advance', 'tranche', 'final', 'refund')),
    amount_kopecks kopecks NOT NULL,
    date date NOT NULL,
    note text NOT NULL,
    ${ORDER_REFERENCE}`,
  materials: `
    order_id uuid NOT NULL,
    name required_text NOT NULL,
    qty quantity NOT NULL,
    unit text NOT NULL,
    unit_cost_kopecks kopecks NOT NULL,
    client_price_kopecks kopecks,
    is_purchased boolean NOT NULL,
    date date NOT NULL,
    ${ORDER_REFERENCE}`,
  photos: `
    order_id uuid NOT NULL,
    tag text NOT NULL CHECK (tag IN ('before', 'after', 'detail', 'dispute')),
    taken_at timestamptz NOT NULL,
    is_client_visible boolean NOT NULL,
    storage_path text,
    ${ORDER_REFERENCE}`,
  tasks: `
    order_id uuid NOT NULL,
    title required_text NOT NULL,
    due date,
    offset_days smallint,
    done boolean NOT NULL,
    sort double precision NOT NULL,
    is_client_visible boolean NOT NULL,
    ${ORDER_REFERENCE}`,
  visits: `
    order_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    reminders integer[] NOT NULL,
    ${ORDER_REFERENCE}`,
  expenses: `
    order_id uuid,
    category text NOT NULL
      CHECK (category IN ('fuel', 'tools', 'rent', 'crew_pay', 'delivery', 'other')),
    amount_kopecks kopecks NOT NULL,
    date date NOT NULL,
    note text NOT NULL,
    ${ORDER_REFERENCE}`,
  share_links: `
    order_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('estimate', 'report')),
    token text NOT NULL UNIQUE CHECK (length(token) = 32),
    revoked boolean NOT NULL DEFAULT false,
    variants integer[] NOT NULL DEFAULT '{}',
    is_approval_requested boolean NOT NULL DEFAULT false,
    approval jsonb,
    created_at timestamptz NOT NULL DEFAULT now(),
    ${ORDER_REFERENCE}`,
  task_templates: `
    name required_text NOT NULL,
    steps text[] NOT NULL,
    is_client_visible boolean NOT NULL`,
  price_items: `
    name required_text NOT NULL,
    unit text NOT NULL,
    price_kopecks kopecks NOT NULL,
    work_type text NOT NULL`,
};

export async function up(knex) {
  for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
    // A required parent's key already ties a row to its account, and each foreign key slows an insert.
    const hasRequiredParent = /(client|order)_id uuid NOT NULL/.test(columns);
    await knex.raw(`
      CREATE TABLE ${table} (
        account_id uuid NOT NULL ${hasRequiredParent ? '' : 'REFERENCES accounts ON DELETE CASCADE'},
        id uuid NOT NULL,
        updated_at timestamptz NOT NULL DEFAULT now(),
        field_timestamps jsonb,
        sync_version bigint NOT NULL,
        deletion_id uuid,
        ${columns},
        PRIMARY KEY (account_id, id)
      );
      CREATE INDEX ON ${table} (account_id, sync_version) WHERE deletion_id IS NULL;
      CREATE INDEX ON ${table} (deletion_id) WHERE deletion_id IS NOT NULL;
    `);
    if (columns.includes(ORDER_REFERENCE)) {
      await knex.raw(`CREATE INDEX ON ${table} (order_id, account_id)`);
    }
  }
  await knex.raw('CREATE INDEX ON orders (client_id, account_id)');
}

export async function down(knex) {
  await knex.raw(`DROP TABLE ${Object.keys(COLUMNS_BY_TABLE).join(', ')}`);
}
