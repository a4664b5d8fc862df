code:
  post:
    operationId: sendSignInCode
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [contact]
            properties:
              contact: {$ref: '#/Contact'}
              language: {$ref: 'common.yaml#/Language'}
    responses:
      '204':
        {
          description: A 6-digit code was sent. It is valid once and for 10 minutes.,
        }
      default: {$ref: 'common.yaml#/ErrorResponse'}
verify:
  post:
    operationId: verifySignInCode
    description: >-
      Creates the account on the first sign-in. Five wrong codes give 401, and the next attempt gives 429.
      Success sets the cookie `known_contact`. Requests that send it back have their own code and limits.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema: {$ref: '#/SignInRequest'}
    responses:
      '200':
        description: A new session.
        content:
          application/json:
            schema: {$ref: '#/SignInResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
refresh:
  post:
    operationId: refreshSession
    description: >-
      401 `account_deleted` means that the owner deleted `account_id`. Any other ended session gets
      401 `session_expired`.
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            properties:
              refresh_token: {$ref: '#/RefreshToken'}
              account_id: {$ref: 'common.yaml#/Id'}
    responses:
      '200':
        description: A new session token. Earlier ones stay valid until they expire.
        content:
          application/json:
            schema:
              type: object
              required: [session_token]
              properties:
                session_token: {type: string}
      default: {$ref: 'common.yaml#/ErrorResponse'}
signOut:
  post:
    operationId: signOut
    security: []
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            properties:
              refresh_token: {$ref: '#/RefreshToken'}
    responses:
      '204': {description: The session is revoked.}
      default: {$ref: 'common.yaml#/ErrorResponse'}

Contact:
  {
    type: string,
    maxLength: 300,
    description: A phone number or an e-mail address as typed.,
  }
SignInRequest:
  type: object
  required: [contact, code]
  properties:
    contact: {$ref: '#/Contact'}
    code: {type: string, pattern: '^\d{6}$'}
    device_name: {type: string, maxLength: 200, pattern: '^[^\x00]*$'}
    platform:
      type: string
      enum: [android, ios, web]
      description: With `web`, the refresh token is set as an HttpOnly cookie and left out of the body.
SignInResponse:
  type: object
  required: [session_token, account]
  properties:
    session_token: {type: string}
    refresh_token: {type: string}
    account: {$ref: 'records.yaml#/Account'}
RefreshToken:
  {type: string, maxLength: 200, description: Defaults to the cookie.}
