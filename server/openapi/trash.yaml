deletions:
  get:
    operationId: listDeletions
    responses:
      '200':
        description: The orders and clients that were deleted in the last 30 days, newest first.
        content:
          application/json:
            schema:
              type: object
              required: [deletions]
              properties:
                deletions: {type: array, items: {$ref: '#/Deletion'}}
      default: {$ref: 'common.yaml#/ErrorResponse'}
restore:
  post:
    operationId: restoreDeletion
    description: >-
      Restores the record and everything that was deleted with it. An order also restores its deleted client,
      whose other orders stay deleted and are then listed one by one. Nothing is restored on
      403 `client_limit_reached` or `order_limit_reached`.
    parameters:
      - $ref: 'common.yaml#/IdParameter'
    responses:
      '204': {description: The next sync returns the records.}
      default: {$ref: 'common.yaml#/ErrorResponse'}

Deletion:
  type: object
  additionalProperties: false
  required:
    - id
    - table
    - record_id
    - title
    - order_number
    - client_name
    - is_client_deleted
    - order_count
    - received_kopecks
    - deleted_at
    - expires_at
  properties:
    id: {$ref: 'common.yaml#/Id'}
    table: {type: string, enum: [orders, clients]}
    record_id: {$ref: 'common.yaml#/Id'}
    title: {type: string, description: The order's title or the client's name.}
    order_number: {type: integer, nullable: true}
    client_name: {type: string}
    is_client_deleted: {type: boolean}
    order_count: {type: integer}
    received_kopecks: {type: integer, description: Receipts minus refunds.}
    deleted_at: {$ref: 'common.yaml#/Timestamp'}
    expires_at: {$ref: 'common.yaml#/Timestamp'}
