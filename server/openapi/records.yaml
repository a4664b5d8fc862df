# One schema per synced table. A schema describes both a record and the payload of a sync entry:
# an insert needs the `required` fields, an update or delete needs `id` and `updated_at`,
# and no payload may hold a `readOnly` field.
FieldTimestamps:
  type: object
  nullable: true
  readOnly: true
  description: >-
    When each updated field was last written. The `id` key is the time of the insert and applies to
    every other field. Null until the first update.
  additionalProperties: {type: string}

Account:
  type: object
  additionalProperties: false
  required: [id, updated_at]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    contact: {type: string, readOnly: true}
    plan: {type: string, enum: [free, pro], readOnly: true}
    pro_until: {type: string, format: date, nullable: true, readOnly: true}
    logo_path: {type: string, nullable: true, readOnly: true}
    industry: {$ref: 'common.yaml#/NullableIndustry'}
    language: {$ref: 'common.yaml#/Language'}
    time_zone: {type: string, maxLength: 64, description: An IANA name.}
    morning_time: {$ref: 'common.yaml#/NullableTime'}
    business_name: {$ref: 'common.yaml#/Label'}
    business_phone: {$ref: 'common.yaml#/NullablePhone'}
    legal_form: {$ref: 'common.yaml#/LegalForm'}
    legal_name: {$ref: 'common.yaml#/Label'}
    legal_address: {$ref: 'common.yaml#/Address'}
    inn: {$ref: 'common.yaml#/RegistrationNumber'}
    kpp: {$ref: 'common.yaml#/RegistrationNumber'}
    ogrn: {$ref: 'common.yaml#/RegistrationNumber'}
    signer_name: {$ref: 'common.yaml#/Label'}
    details: {$ref: 'common.yaml#/Note'}
    bank_name: {$ref: 'common.yaml#/Label'}
    bank_bik: {$ref: 'common.yaml#/RegistrationNumber'}
    bank_account: {$ref: 'common.yaml#/RegistrationNumber'}
    bank_correspondent_account: {$ref: 'common.yaml#/RegistrationNumber'}
    vat_rate: {$ref: 'common.yaml#/NullableVatRate'}
    warranty_months: {$ref: 'common.yaml#/NullableWarrantyMonths'}
    contract_terms: {$ref: 'common.yaml#/LongText'}

Client:
  type: object
  additionalProperties: false
  required: [id, updated_at, name]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    created_at: {$ref: 'common.yaml#/Timestamp'}
    name: {$ref: 'common.yaml#/Name'}
    phone: {$ref: 'common.yaml#/NullablePhone'}
    address: {$ref: 'common.yaml#/Address'}
    notes: {$ref: 'common.yaml#/LongText'}
    tags: {$ref: 'common.yaml#/Tags'}
    archived: {type: boolean}
    legal_name: {$ref: 'common.yaml#/Label'}
    legal_address: {$ref: 'common.yaml#/Address'}
    inn: {$ref: 'common.yaml#/RegistrationNumber'}
    kpp: {$ref: 'common.yaml#/RegistrationNumber'}
    ogrn: {$ref: 'common.yaml#/RegistrationNumber'}
    signer_name: {$ref: 'common.yaml#/Label'}
    details: {$ref: 'common.yaml#/Note'}

Order:
  type: object
  additionalProperties: false
  required: [id, updated_at, client_id, title]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    created_at: {$ref: 'common.yaml#/Timestamp'}
    client_id: {$ref: 'common.yaml#/Id'}
    order_number: {type: integer, readOnly: true}
    title: {$ref: 'common.yaml#/Name'}
    address: {$ref: 'common.yaml#/Address'}
    status:
      type: string
      enum: [new, scheduled, in_progress, completed, cancelled]
    start_date: {$ref: 'common.yaml#/NullableDate'}
    deadline: {$ref: 'common.yaml#/NullableDate'}
    departure_time: {$ref: 'common.yaml#/NullableTime'}
    payment_due: {$ref: 'common.yaml#/NullableDate'}
    tags: {$ref: 'common.yaml#/Tags'}
    archived: {type: boolean}
    notes: {$ref: 'common.yaml#/LongText'}
    selected_variant: {$ref: 'common.yaml#/Variant'}
    variant_names:
      type: object
      description: Names by variant number.
      maxProperties: 100
      additionalProperties: {$ref: 'common.yaml#/Label'}
    discount_percent: {$ref: 'common.yaml#/NullablePercent'}
    discount_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    agreed_advance_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    agreed_estimate: {$ref: 'orderSnapshots.yaml#/AgreedEstimate'}
    contract_date: {$ref: 'common.yaml#/NullableDate'}
    certificate_date: {$ref: 'common.yaml#/NullableDate'}
    stage_certificates:
      type: array
      description: An update lists the added and edited documents, which are merged by `id`.
      maxItems: 1000
      items: {$ref: 'orderSnapshots.yaml#/StageCertificate'}
    invoices:
      type: array
      description: An update lists the added and edited documents, which are merged by `id`.
      maxItems: 1000
      items: {$ref: 'orderSnapshots.yaml#/OrderInvoice'}
    deleted_documents:
      type: array
      description: An update adds to this list, which is the only way to remove a numbered document.
      maxItems: 3000
      items: {$ref: 'orderSnapshots.yaml#/DeletedDocument'}

WorkLine:
  type: object
  additionalProperties: false
  required: [id, updated_at, order_id, name, qty, price_kopecks]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/Id'}
    variant: {$ref: 'common.yaml#/Variant'}
    price_item_id: {$ref: 'common.yaml#/NullableId'}
    name: {$ref: 'common.yaml#/Name'}
    unit: {$ref: 'common.yaml#/Unit'}
    qty: {$ref: 'common.yaml#/Quantity'}
    price_kopecks: {$ref: 'common.yaml#/Kopecks'}
    section: {$ref: 'common.yaml#/Label'}
    sort: {$ref: 'common.yaml#/SortKey'}

Receipt:
  type: object
  additionalProperties: false
  required: [id, updated_at, order_id, kind, amount_kopecks, date]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/Id'}
    kind: {type: string, enum: [advance, tranche, final, refund]}
    amount_kopecks: {$ref: 'common.yaml#/Kopecks'}
    date: {$ref: 'common.yaml#/Date'}
    note: {$ref: 'common.yaml#/Note'}

Material:
  type: object
  additionalProperties: false
  required: [id, updated_at, order_id, name, qty, unit_cost_kopecks, date]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/Id'}
    name: {$ref: 'common.yaml#/Name'}
    qty: {$ref: 'common.yaml#/Quantity'}
    unit: {$ref: 'common.yaml#/Unit'}
    unit_cost_kopecks: {$ref: 'common.yaml#/Kopecks'}
    client_price_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    is_purchased: {type: boolean}
    date: {$ref: 'common.yaml#/Date'}

Photo:
  type: object
  additionalProperties: false
  required: [id, updated_at, order_id, tag]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/Id'}
    tag: {type: string, enum: [before, after, detail, dispute]}
    taken_at: {$ref: 'common.yaml#/Timestamp'}
    is_client_visible: {type: boolean}
    storage_path: {type: string, nullable: true, readOnly: true}

Task:
  type: object
  additionalProperties: false
  required: [id, updated_at, order_id, title]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/Id'}
    title: {$ref: 'common.yaml#/Name'}
    due: {$ref: 'common.yaml#/NullableDate'}
    offset_days: {type: integer, minimum: -3650, maximum: 3650, nullable: true}
    done: {type: boolean}
    sort: {$ref: 'common.yaml#/SortKey'}
    is_client_visible: {type: boolean}

Visit:
  type: object
  additionalProperties: false
  required: [id, updated_at, order_id, starts_at, ends_at]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/Id'}
    starts_at: {$ref: 'common.yaml#/Timestamp'}
    ends_at: {$ref: 'common.yaml#/Timestamp'}
    reminders:
      type: array
      description: Minutes before `starts_at`.
      maxItems: 5
      items: {type: integer, minimum: 0, maximum: 86400}

Expense:
  type: object
  additionalProperties: false
  required: [id, updated_at, category, amount_kopecks, date]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    order_id: {$ref: 'common.yaml#/NullableId'}
    category:
      type: string
      enum: [fuel, tools, rent, crew_pay, delivery, other]
    amount_kopecks: {$ref: 'common.yaml#/Kopecks'}
    date: {$ref: 'common.yaml#/Date'}
    note: {$ref: 'common.yaml#/Note'}

ShareLink:
  type: object
  additionalProperties: false
  required: [id, updated_at]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    created_at: {$ref: 'common.yaml#/Timestamp'}
    order_id: {$ref: 'common.yaml#/Id'}
    kind: {type: string, enum: [estimate, report]}
    token: {type: string}
    revoked: {type: boolean}
    variants: {type: array, items: {$ref: 'common.yaml#/Variant'}}
    is_approval_requested: {type: boolean}
    approval: {$ref: 'orderSnapshots.yaml#/Approval'}

TaskTemplate:
  type: object
  additionalProperties: false
  required: [id, updated_at, name]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    name: {$ref: 'common.yaml#/Name'}
    steps: {type: array, maxItems: 200, items: {$ref: 'common.yaml#/Name'}}
    is_client_visible: {type: boolean}

PriceItem:
  type: object
  additionalProperties: false
  required: [id, updated_at, name, price_kopecks]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    field_timestamps: {$ref: '#/FieldTimestamps'}
    name: {$ref: 'common.yaml#/Name'}
    unit: {$ref: 'common.yaml#/Unit'}
    price_kopecks: {$ref: 'common.yaml#/Kopecks'}
    work_type: {$ref: 'common.yaml#/Label'}
