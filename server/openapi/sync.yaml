sync:
  post:
    operationId: syncRecords
    description: >-
      Applies `entries` in order and returns the records that changed after `cursor`.
      409 `history_diverged` means that the database lacks the commit of `cursor`, because it was
      restored from a backup or the commit was pruned; nothing was applied.
    requestBody:
      required: true
      content:
        application/json:
          schema: {$ref: '#/SyncRequest'}
    responses:
      '200':
        description: The result of each entry, and one page of changes.
        content:
          application/json:
            schema: {$ref: '#/SyncResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}

SyncRequest:
  type: object
  properties:
    cursor:
      type: string
      nullable: true
      maxLength: 100
      description: The opaque value from the previous response.
    expected_account_id: {$ref: 'common.yaml#/Id'}
    fencing_token:
      type: integer
      description: >-
        The value from the previous response. With a stale one, no entry is acknowledged or rejected,
        and the client sends them again.
    entries:
      {type: array, default: [], maxItems: 500, items: {$ref: '#/SyncEntry'}}
SyncEntry:
  type: object
  description: An invalid `table`, `op` or `payload` rejects only its own entry.
  required: [id, table, op, payload]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    table: {type: string, maxLength: 50, description: A key of RecordsByTable.}
    op:
      {
        type: string,
        maxLength: 50,
        description: '`insert`, `update` or `delete`.',
      }
    payload: {type: object, additionalProperties: true}
SyncRejection:
  type: object
  required: [id, status, code, message]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    status: {type: integer, minimum: 400, maximum: 499}
    code: {type: string}
    message: {type: string}
    field: {type: string}
SyncResponse:
  type: object
  required:
    [
      acknowledged_ids,
      rejections,
      records,
      deleted_ids,
      cursor,
      fencing_token,
      has_more,
      server_time,
    ]
  properties:
    acknowledged_ids: {type: array, items: {$ref: 'common.yaml#/Id'}}
    rejections: {type: array, items: {$ref: '#/SyncRejection'}}
    records: {$ref: '#/RecordsByTable'}
    deleted_ids:
      type: object
      additionalProperties: {type: array, items: {$ref: 'common.yaml#/Id'}}
    cursor: {type: string}
    fencing_token:
      {
        type: integer,
        description: Changes with every response that holds a rejection.,
      }
    has_more: {type: boolean}
    progress:
      {
        type: number,
        description: The share of the account's history up to `cursor`.,
      }
    server_time: {$ref: 'common.yaml#/Timestamp'}
RecordsByTable:
  type: object
  additionalProperties: false
  properties:
    accounts: {type: array, items: {$ref: 'records.yaml#/Account'}}
    clients: {type: array, items: {$ref: 'records.yaml#/Client'}}
    orders: {type: array, items: {$ref: 'records.yaml#/Order'}}
    work_lines: {type: array, items: {$ref: 'records.yaml#/WorkLine'}}
    receipts: {type: array, items: {$ref: 'records.yaml#/Receipt'}}
    materials: {type: array, items: {$ref: 'records.yaml#/Material'}}
    photos: {type: array, items: {$ref: 'records.yaml#/Photo'}}
    tasks: {type: array, items: {$ref: 'records.yaml#/Task'}}
    visits: {type: array, items: {$ref: 'records.yaml#/Visit'}}
    expenses: {type: array, items: {$ref: 'records.yaml#/Expense'}}
    share_links: {type: array, items: {$ref: 'records.yaml#/ShareLink'}}
    task_templates: {type: array, items: {$ref: 'records.yaml#/TaskTemplate'}}
    price_items: {type: array, items: {$ref: 'records.yaml#/PriceItem'}}
