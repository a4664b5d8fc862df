plans:
  get:
    operationId: listBillingPlans
    summary: Returns the prices of Pro.
    responses:
      '200':
        description: One plan for each period.
        content:
          application/json:
            schema: {$ref: '#/BillingOffer'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
invoices:
  get:
    operationId: listBillingInvoices
    summary: Returns the account's invoices for Pro.
    responses:
      '200':
        description: Newest first.
        content:
          application/json:
            schema:
              type: object
              required: [invoices]
              properties:
                invoices: {type: array, items: {$ref: '#/BillingInvoice'}}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  post:
    operationId: createBillingInvoice
    summary: Issues an invoice for one period of Pro.
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [period]
            properties:
              period: {$ref: '#/BillingPeriod'}
              payer: {$ref: '#/BillingPayer'}
    responses:
      '200':
        description: The new invoice, or the pending one with the same period, price, language and payer.
        content:
          application/json:
            schema: {$ref: '#/BillingInvoice'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
invoicePdf:
  get:
    operationId: getBillingInvoicePdf
    summary: Returns an invoice as a PDF.
    parameters:
      - $ref: 'common.yaml#/IdParameter'
    responses:
      '200':
        description: A pending invoice has the operator's bank details and a payment QR code.
        content:
          application/pdf:
            schema: {type: string, format: binary}
      '304': {description: The copy named by If-None-Match is current.}
      default: {$ref: 'common.yaml#/ErrorResponse'}

BillingPeriod: {type: string, enum: [month, year]}
BillingOffer:
  type: object
  required: [plans, is_purchase_available, support_email]
  properties:
    plans:
      type: array
      items:
        type: object
        required: [period, month_count, price_kopecks]
        properties:
          period: {$ref: '#/BillingPeriod'}
          month_count: {type: integer}
          price_kopecks: {$ref: 'common.yaml#/Kopecks'}
    is_purchase_available:
      type: boolean
      description: False until the operator's bank details are configured.
    support_email: {type: string, description: Empty when not configured.}
BillingPayer:
  type: object
  description: Defaults to the account's own name and tax numbers.
  additionalProperties: false
  required: [name]
  properties:
    name: {$ref: 'common.yaml#/Name'}
    inn: {$ref: 'common.yaml#/RegistrationNumber'}
    kpp: {$ref: 'common.yaml#/RegistrationNumber'}
BillingInvoice:
  type: object
  additionalProperties: false
  required:
    [
      id,
      number,
      date,
      period,
      amount_kopecks,
      payer,
      status,
      paid_at,
      pro_until,
      payment,
    ]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    number: {type: integer}
    date: {$ref: 'common.yaml#/Date'}
    period: {$ref: '#/BillingPeriod'}
    amount_kopecks: {$ref: 'common.yaml#/Kopecks'}
    payer: {$ref: '#/BillingPayer'}
    status: {type: string, enum: [pending, paid]}
    paid_at: {type: string, format: date-time, nullable: true}
    pro_until: {$ref: 'common.yaml#/NullableDate'}
    payment:
      type: object
      nullable: true
      description: What the PDF prints for a bank transfer. Null once paid, or without the operator's bank details.
      required: [qr_payload, details]
      properties:
        qr_payload: {type: string}
        details:
          type: array
          items:
            type: object
            required: [label, value]
            properties:
              label: {type: string}
              value: {type: string}
