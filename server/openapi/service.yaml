health:
  get:
    operationId: checkHealth
    security: []
    responses:
      '204': {description: The database answers.}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  head:
    operationId: checkHealthWithHead
    security: []
    responses:
      '204': {description: The database answers.}
      default: {$ref: 'common.yaml#/ErrorResponse'}
legalPage:
  get:
    operationId: getLegalPage
    x-eov-allow-unknown-query-parameters: true
    security: []
    parameters:
      - name: page
        in: path
        required: true
        schema: {type: string, enum: [consent, privacy]}
      - name: language
        in: query
        description: Defaults to `Accept-Language`.
        schema: {$ref: 'common.yaml#/Language'}
    responses:
      '200':
        description: The consent text or the privacy policy, with the operator's details.
        content:
          text/html:
            schema: {type: string}
      default: {$ref: 'common.yaml#/ErrorResponse'}
