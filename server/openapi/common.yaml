ErrorResponse:
  description: The request failed.
  content:
    application/json:
      schema: {$ref: '#/ApiError'}
ApiError:
  type: object
  required: [code, message]
  properties:
    code: {type: string}
    message: {type: string}
    field: {type: string}
IdParameter: {name: id, in: path, required: true, schema: {$ref: '#/Id'}}

Id:
  {
    type: string,
    pattern: &id '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
    description: A UUID in either case. Records hold it in lower case.,
  }
NullableId: {type: string, pattern: *id, nullable: true}
Date: {type: string, format: date, pattern: '^20'}
NullableDate: {type: string, format: date, pattern: '^20', nullable: true}
NullableTime:
  {type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', nullable: true}
Timestamp:
  type: string
  format: date-time
  pattern: '^(19[7-9]\d|2\d{3})-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$'
Kopecks: {type: integer, minimum: 0, maximum: 99999999999}
NullableKopecks:
  {type: integer, minimum: 0, maximum: 99999999999, nullable: true}
TotalKopecks:
  type: integer
  minimum: 0
  maximum: 600000000000000
  description: A sum of up to 3000 work lines and 3000 materials.
NullablePercent: {type: number, minimum: 0, maximum: 100, nullable: true}
Quantity:
  {
    type: number,
    minimum: 0.001,
    maximum: 9999999.999,
    description: At most 3 decimals.,
  }
Variant: {type: integer, minimum: 1, maximum: 999999999}
SortKey:
  {
    type: number,
    minimum: -1000000000,
    maximum: 1000000000,
    description: 'A fraction places a row between two others.',
  }
NullablePhone: {type: string, pattern: '^\+[1-9]\d{6,14}$', nullable: true}
Language: {type: string, enum: [ru, en]}
NullableIndustry:
  type: string
  nullable: true
  enum:
    [
      construction,
      renovation,
      land_work,
      equipment_repair,
      special_machinery,
      events,
      photo_video_sound,
      business_services,
      text_translation,
      it,
      design_marketing,
      null,
    ]
LegalForm:
  type: string
  enum: [individual, self_employed, sole_proprietor, company]
NullableVatRate: {type: integer, minimum: 1, maximum: 99, nullable: true}
NullableWarrantyMonths:
  {type: integer, minimum: 0, maximum: 600, nullable: true}
Unit: {type: string, maxLength: 30}
Label: {type: string, maxLength: 200}
Name: {type: string, maxLength: 500, pattern: '\S'}
Address: {type: string, maxLength: 500}
Note: {type: string, maxLength: 2000}
LongText: {type: string, maxLength: 10000}
RegistrationNumber:
  {type: string, maxLength: 20, description: Empty when not set.}
Tags:
  type: array
  maxItems: 20
  items: {type: string, maxLength: 50, pattern: '\S'}
