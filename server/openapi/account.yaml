sessions:
  get:
    operationId: listSessions
    responses:
      '200':
        description: The signed-in devices. The current one is first, then the most recently used.
        content:
          application/json:
            schema:
              type: object
              required: [sessions]
              properties:
                sessions: {type: array, items: {$ref: '#/Session'}}
      default: {$ref: 'common.yaml#/ErrorResponse'}
session:
  delete:
    operationId: revokeSession
    parameters:
      - $ref: 'common.yaml#/IdParameter'
    responses:
      '204': {description: The tokens of the session no longer work.}
      default: {$ref: 'common.yaml#/ErrorResponse'}
account:
  delete:
    operationId: deleteAccount
    description: Erases the account with its records, files, links and sessions. It cannot be undone.
    responses:
      '204': {description: The account is erased.}
      default: {$ref: 'common.yaml#/ErrorResponse'}
export:
  get:
    operationId: exportAccount
    responses:
      '200':
        description: >-
          A streamed ZIP archive with `records/<table>.json`, `photos/<order_number>/<tag>-<id>.jpg`
          and `logo.png`. Deleted records are left out. At most 10 exports an hour.
        content:
          application/zip:
            schema: {type: string, format: binary}
      default: {$ref: 'common.yaml#/ErrorResponse'}

Session:
  type: object
  additionalProperties: false
  required: [id, device_name, platform, created_at, last_used_at, is_current]
  properties:
    id: {$ref: 'common.yaml#/Id'}
    device_name: {type: string}
    platform: {type: string, nullable: true, enum: [android, ios, web, null]}
    created_at: {$ref: 'common.yaml#/Timestamp'}
    last_used_at: {$ref: 'common.yaml#/Timestamp'}
    is_current: {type: boolean}
