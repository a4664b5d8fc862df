document:
  get:
    operationId: getOrderDocument
    summary: Renders a document of the order as a PDF.
    description: >-
      403 `pro_required` for a certificate, an invoice, a change order or several variants on the free plan.
      400 `document_incomplete` names the missing value in `field`.
      404 `record_not_found` for an unknown order, variant or number.
    parameters:
      - $ref: 'common.yaml#/IdParameter'
      - name: kind
        in: path
        required: true
        schema:
          type: string
          enum: [estimate, contract, certificate, report, invoice, change_order]
      - name: variants
        in: query
        description: For an estimate. The default is the selected variant.
        explode: false
        allowReserved: true
        schema: {$ref: '#/Variants'}
      - name: number
        in: query
        description: >-
          A `number` in the order's `invoices`, `stage_certificates` or `agreed_estimate.change_orders`.
          An invoice requires it. Without it, a certificate covers the whole order and a change order is the unsigned draft.
        schema: {$ref: 'orderSnapshots.yaml#/DocumentNumber'}
    responses:
      200: {$ref: '#/PdfResponse'}
      304: {$ref: '#/NotModifiedResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}

Variants:
  type: array
  minItems: 1
  uniqueItems: true
  items: {$ref: 'common.yaml#/Variant'}
PdfResponse:
  description: The PDF, with an ETag and a file name in Content-Disposition.
  content:
    application/pdf:
      schema: {type: string, format: binary}
NotModifiedResponse:
  description: If-None-Match holds the current ETag.
