# Values that an order or a link stores as one JSON field.
AgreedLines:
  type: array
  maxItems: 3000
  items:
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
    total_kopecks: {$ref: 'common.yaml#/Kopecks'}
    advance_kopecks: {$ref: 'common.yaml#/NullableKopecks'}
    start_date: {$ref: 'common.yaml#/NullableDate'}
    deadline: {$ref: 'common.yaml#/NullableDate'}
    approved_by: {type: string, maxLength: 200, nullable: true}
StageCertificate:
  type: object
  additionalProperties: false
  required: [number, date, sections]
  properties:
    number: {type: integer, minimum: 1, maximum: 1000}
    date: {$ref: 'common.yaml#/Date'}
    sections: {type: array, maxItems: 200, items: {$ref: 'common.yaml#/Label'}}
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
