links:
  post:
    operationId: createLink
    summary: Returns a public link with these settings, creating it unless one is active. Requires Pro.
    requestBody:
      required: true
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [order_id, kind]
            properties:
              order_id: {$ref: 'common.yaml#/Id'}
              kind: {type: string, enum: [estimate, report]}
              variants:
                type: array
                description: For an estimate. When empty, the link follows the selected variant.
                uniqueItems: true
                items: {$ref: 'common.yaml#/Variant'}
              is_approval_requested:
                {type: boolean, description: For an estimate.}
    responses:
      200:
        description: The `share_links` record and its `url`.
        content:
          application/json:
            schema:
              type: object
              additionalProperties: true
              required: [id, token, url]
              properties:
                id: {$ref: 'common.yaml#/Id'}
                token: {type: string, minLength: 32, maxLength: 32}
                url: {type: string}
      default: {$ref: 'common.yaml#/ErrorResponse'}
link:
  delete:
    operationId: revokeLink
    parameters:
      - $ref: 'common.yaml#/IdParameter'
    responses:
      204: {description: The link is revoked.}
      default: {$ref: 'common.yaml#/ErrorResponse'}

sharePage:
  get:
    operationId: getSharedPage
    security: []
    parameters:
      - $ref: '#/TokenParameter'
    # Messengers append parameters such as utm_source to a link.
    x-eov-allow-unknown-query-parameters: true
    responses:
      200: {$ref: '#/PageResponse'}
      404: {$ref: '#/UnavailableResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  head:
    operationId: checkSharedPage
    summary: Link previews and mail scanners check a link before they open it.
    security: []
    parameters:
      - $ref: '#/TokenParameter'
    x-eov-allow-unknown-query-parameters: true
    responses:
      200: {$ref: '#/PageResponse'}
      404: {$ref: '#/UnavailableResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
sharePdf:
  get:
    operationId: getSharedPdf
    security: []
    parameters:
      - $ref: '#/TokenParameter'
    x-eov-allow-unknown-query-parameters: true
    responses:
      200: {$ref: 'documents.yaml#/PdfResponse'}
      304: {$ref: 'documents.yaml#/NotModifiedResponse'}
      404: {$ref: '#/UnavailableResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
shareLogo:
  get:
    operationId: getSharedLogo
    security: []
    parameters:
      - $ref: '#/TokenParameter'
    responses:
      200:
        description: The business's logo.
        content:
          image/png:
            schema: {type: string, format: binary}
      404: {$ref: '#/UnavailableResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
sharePhoto:
  get:
    operationId: getSharedPhoto
    security: []
    parameters:
      - $ref: '#/TokenParameter'
      - $ref: 'common.yaml#/IdParameter'
      - {name: size, in: query, schema: {type: string, enum: [thumbnail]}}
    responses:
      200:
        description: A photo with `is_client_visible`, on a report link.
        content:
          image/jpeg:
            schema: {type: string, format: binary}
      404: {$ref: '#/UnavailableResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
shareApproval:
  post:
    operationId: approveSharedEstimate
    summary: Stores the client's answer on the link. The order does not change.
    description: >-
      400 returns the page with the field's error.
      409 returns the current page when it differs from the one that the client saw.
    security: []
    parameters:
      - $ref: '#/TokenParameter'
    requestBody:
      required: true
      content:
        application/x-www-form-urlencoded:
          schema:
            type: object
            required: [name, fingerprint]
            properties:
              variant: {type: string}
              name: {type: string}
              fingerprint:
                {
                  type: string,
                  description: The hash of the estimate that the page showed.,
                }
    responses:
      303: {description: The answer is stored.}
      400: {$ref: '#/PageResponse'}
      404: {$ref: '#/UnavailableResponse'}
      409: {$ref: '#/PageResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  get:
    operationId: redirectToSharedPage
    summary: A browser that restores its tab after a refused answer requests this address.
    security: []
    parameters:
      - $ref: '#/TokenParameter'
    responses:
      303: {description: Leads to the page.}
      404: {$ref: '#/UnavailableResponse'}
      default: {$ref: 'common.yaml#/ErrorResponse'}

# No pattern, so that a malformed token gets the same answer as an unknown one.
TokenParameter: {name: token, in: path, required: true, schema: {type: string}}
PageResponse:
  description: The public page.
  content:
    text/html:
      schema: {type: string}
UnavailableResponse:
  description: '"Report unavailable", identical for an unknown token, a revoked link and a deleted order.'
  content:
    text/html:
      schema: {type: string}
