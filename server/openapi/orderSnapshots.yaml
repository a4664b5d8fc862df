# Values that an order or a link stores as one JSON field.
AgreedLine:
  type: object
  additionalProperties: false
  required: [id, name, unit, qty, price_kopecks]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    name: {$ref: 'common.yaml#/Name'}
    unit: {$ref: 'common.yaml#/Unit'}
    qty: {$ref: 'common.yaml#/Quantity'}
    price_kopecks: {$ref: 'common.yaml#/Kopecks'}
    section: {$ref: 'common.yaml#/Label'}
AgreedLines: {type: array, maxItems: 3000, items: {$ref: '#/AgreedLine'}}
DocumentNumber: {type: integer, minimum: 1, maximum: 1000}
AgreedEstimate:
  type: object
  nullable: true
  additionalProperties: false
  required:
    [
      date,
      variant,
      lines,
      materials,
      discount_percent,
      discount_kopecks,
      total_kopecks,
      advance_kopecks,
      start_date,
      deadline,
      approved_by,
    ]
  properties:
    date: {$ref: 'common.yaml#/Date'}
    variant: {$ref: 'common.yaml#/Variant'}
    lines: {$ref: '#/AgreedLines'}
    materials: {$ref: '#/AgreedLines'}
    discount_percent: {$ref: 'common.yaml#/NullablePercent'}
    discount_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    total_kopecks: {$ref: 'common.yaml#/TotalKopecks'}
    advance_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    start_date: {$ref: 'common.yaml#/NullableDate'}
    deadline: {$ref: 'common.yaml#/NullableDate'}
    approved_by: {type: string, maxLength: 200, nullable: true}
    contract_details: {$ref: '#/ContractDetails'}
    amendment: {$ref: '#/Amendment'}
    change_orders: {type: array, maxItems: 1000, items: {$ref: '#/ChangeOrder'}}
ContractDetails:
  type: object
  nullable: true
  description: The contract's subject, parties and terms when the estimate was agreed. Without them, it prints the current ones.
  additionalProperties: false
  properties:
    account:
      type: object
      additionalProperties: false
      properties:
        industry: {$ref: 'common.yaml#/NullableIndustry'}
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
    client:
      type: object
      additionalProperties: false
      properties:
        id: {$ref: 'common.yaml#/Id'}
        name: {$ref: 'common.yaml#/Name'}
        phone: {$ref: 'common.yaml#/NullablePhone'}
        address: {$ref: 'common.yaml#/Address'}
        legal_name: {$ref: 'common.yaml#/Label'}
        legal_address: {$ref: 'common.yaml#/Address'}
        inn: {$ref: 'common.yaml#/RegistrationNumber'}
        kpp: {$ref: 'common.yaml#/RegistrationNumber'}
        ogrn: {$ref: 'common.yaml#/RegistrationNumber'}
        signer_name: {$ref: 'common.yaml#/Label'}
        details: {$ref: 'common.yaml#/Note'}
    order:
      type: object
      additionalProperties: false
      properties:
        title: {$ref: 'common.yaml#/Name'}
        address: {$ref: 'common.yaml#/Address'}
Amendment:
  type: object
  nullable: true
  description: The estimate as of the latest signed supplementary agreement.
  additionalProperties: false
  required:
    [
      variant,
      lines,
      materials,
      discount_percent,
      discount_kopecks,
      total_kopecks,
      advance_kopecks,
      start_date,
      deadline,
    ]
  properties:
    variant: {$ref: 'common.yaml#/Variant'}
    lines: {$ref: '#/AgreedLines'}
    materials: {$ref: '#/AgreedLines'}
    discount_percent: {$ref: 'common.yaml#/NullablePercent'}
    discount_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    total_kopecks: {$ref: 'common.yaml#/TotalKopecks'}
    advance_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    start_date: {$ref: 'common.yaml#/NullableDate'}
    deadline: {$ref: 'common.yaml#/NullableDate'}
ChangeOrder:
  type: object
  description: A signed supplementary agreement. `start_date` and `deadline` are null unless it changes them.
  additionalProperties: false
  required:
    [
      id,
      number,
      date,
      changes,
      previous_total_kopecks,
      total_kopecks,
      start_date,
      deadline,
    ]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    number: {$ref: '#/DocumentNumber'}
    date: {$ref: 'common.yaml#/Date'}
    changes:
      type: array
      maxItems: 12000
      items:
        type: object
        description: An added line has no `previous`, and a removed one has no `current`.
        additionalProperties: false
        minProperties: 1
        properties:
          previous: {$ref: '#/AgreedLine'}
          current: {$ref: '#/AgreedLine'}
    previous_total_kopecks: {$ref: 'common.yaml#/TotalKopecks'}
    total_kopecks: {$ref: 'common.yaml#/TotalKopecks'}
    start_date: {$ref: 'common.yaml#/NullableDate'}
    deadline: {$ref: 'common.yaml#/NullableDate'}
    contract_details: {$ref: '#/ContractDetails'}
OrderInvoice:
  type: object
  additionalProperties: false
  required: [id, number, date, amount_kopecks]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    number: {$ref: '#/DocumentNumber'}
    date: {$ref: 'common.yaml#/Date'}
    amount_kopecks: {$ref: 'common.yaml#/Kopecks'}
StageCertificate:
  type: object
  additionalProperties: false
  required: [id, number, date, sections]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    updated_at: {$ref: 'common.yaml#/Timestamp'}
    number: {$ref: '#/DocumentNumber'}
    date: {$ref: 'common.yaml#/Date'}
    sections: {type: array, maxItems: 200, items: {$ref: 'common.yaml#/Label'}}
    amounts:
      type: object
      description: The stage's work subtotal and share of the discount when it was saved.
      additionalProperties: false
      required: [work_kopecks, discount_kopecks]
      properties:
        work_kopecks: {$ref: 'common.yaml#/TotalKopecks'}
        discount_kopecks: {$ref: 'common.yaml#/TotalKopecks'}
DeletedDocument:
  type: object
  description: The server sets `deleted_at`, and a document's `updated_at`, when an update omits it.
  additionalProperties: false
  required: [id, kind, number]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    kind: {type: string, enum: [invoice, certificate, change_order]}
    number: {$ref: '#/DocumentNumber'}
    deleted_at: {$ref: 'common.yaml#/Timestamp'}
Approval:
  type: object
  nullable: true
  additionalProperties: false
  required: [approved_at, estimate, previous_agreement_key]
  properties:
    approved_at: {$ref: 'common.yaml#/Timestamp'}
    estimate: {$ref: '#/AgreedEstimate'}
    previous_agreement_key:
      type: string
      nullable: true
      description: Identifies the order's agreed estimate at `approved_at`.
