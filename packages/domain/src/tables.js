// The synced tables, parents first. server/openapi/records.yaml gives each field's type and bounds.

const ORDER_PARENT = {table: 'orders', field: 'order_id'};

const IDENTITY_DEFAULTS = {
  legal_name: '',
  legal_address: '',
  inn: '',
  kpp: '',
  ogrn: '',
  signer_name: '',
};
const PARTY_DEFAULTS = {...IDENTITY_DEFAULTS, details: ''};

/** The fields that identify an account or a client as a legal party. */
export const IDENTITY_FIELDS = Object.keys(IDENTITY_DEFAULTS);

/**
 * `requiredFields` must be in an insert. `defaults` fill the other client-writable fields.
 * `serverDefaults` are the fields that only the server writes. Deleting a `parent` deletes its rows.
 */
export const TABLES = {
  accounts: {
    requiredFields: [],
    defaults: {
      industry: null,
      language: 'ru',
      time_zone: 'Europe/Moscow',
      morning_time: '08:00',
      business_name: '',
      business_phone: null,
      legal_form: 'individual',
      ...PARTY_DEFAULTS,
      bank_name: '',
      bank_bik: '',
      bank_account: '',
      bank_correspondent_account: '',
      vat_rate: null,
      warranty_months: null,
      contract_terms: '',
    },
    serverDefaults: {plan: 'free', pro_until: null, logo_path: null},
  },
  clients: {
    hasCreatedAt: true,
    requiredFields: ['name'],
    defaults: {
      phone: null,
      address: '',
      notes: '',
      tags: [],
      archived: false,
      ...PARTY_DEFAULTS,
    },
  },
  orders: {
    parent: {table: 'clients', field: 'client_id'},
    hasCreatedAt: true,
    requiredFields: ['client_id', 'title'],
    defaults: {
      address: '',
      status: 'new',
      start_date: null,
      deadline: null,
      departure_time: null,
      payment_due: null,
      tags: [],
      archived: false,
      notes: '',
      selected_variant: 1,
      variant_names: {},
      discount_percent: null,
      discount_kopecks: null,
      agreed_advance_kopecks: null,
      agreed_estimate: null,
      contract_date: null,
      certificate_date: null,
      stage_certificates: [],
      invoices: [],
      deleted_documents: [],
    },
    serverDefaults: {order_number: null},
  },
  work_lines: {
    parent: ORDER_PARENT,
    requiredFields: ['order_id', 'name', 'qty', 'price_kopecks'],
    defaults: {variant: 1, price_item_id: null, unit: '', section: '', sort: 0},
  },
  receipts: {
    parent: ORDER_PARENT,
    requiredFields: ['order_id', 'kind', 'amount_kopecks', 'date'],
    defaults: {note: ''},
  },
  materials: {
    parent: ORDER_PARENT,
    requiredFields: ['order_id', 'name', 'qty', 'unit_cost_kopecks', 'date'],
    defaults: {unit: '', client_price_kopecks: null, is_purchased: true},
  },
  photos: {
    parent: ORDER_PARENT,
    requiredFields: ['order_id', 'tag'],
    defaults: {taken_at: null, is_client_visible: false},
    serverDefaults: {storage_path: null},
  },
  tasks: {
    parent: ORDER_PARENT,
    requiredFields: ['order_id', 'title'],
    defaults: {
      due: null,
      offset_days: null,
      done: false,
      sort: 0,
      is_client_visible: false,
    },
  },
  visits: {
    parent: ORDER_PARENT,
    requiredFields: ['order_id', 'starts_at', 'ends_at'],
    defaults: {reminders: [10080, 1440]},
  },
  expenses: {
    parent: ORDER_PARENT,
    requiredFields: ['category', 'amount_kopecks', 'date'],
    defaults: {order_id: null, note: ''},
  },
  share_links: {
    parent: ORDER_PARENT,
    isPullOnly: true,
    requiredFields: [],
    defaults: {},
  },
  task_templates: {
    requiredFields: ['name'],
    defaults: {steps: [], is_client_visible: false},
  },
  price_items: {
    requiredFields: ['name', 'price_kopecks'],
    defaults: {unit: '', work_type: ''},
  },
};

export const TABLE_NAMES = Object.keys(TABLES);

export function getChildTables(parentTable) {
  return TABLE_NAMES.filter(
    table => TABLES[table].parent?.table === parentTable,
  );
}

/** Returns the fields of `table` that a client may send, apart from `id` and `updated_at`. */
export function getWritableFields(table) {
  const {requiredFields, defaults, hasCreatedAt} = TABLES[table];
  return [
    ...requiredFields,
    ...Object.keys(defaults),
    ...(hasCreatedAt ? ['created_at'] : []),
  ];
}

export function isClientVisiblePhotoTag(tag) {
  return tag === 'before' || tag === 'after';
}

/** Returns the record that inserting `payload` into `table` creates, with every default filled in. */
export function buildRecord(table, payload) {
  const {defaults, serverDefaults, hasCreatedAt} = TABLES[table];
  // With spread syntax, V8 gives each record its own shape, which slows every later access.
  return Object.assign(
    {},
    defaults,
    serverDefaults,
    hasCreatedAt && {created_at: payload.updated_at},
    table === 'photos' && {
      taken_at: payload.updated_at,
      is_client_visible: isClientVisiblePhotoTag(payload.tag),
    },
    payload,
  );
}
