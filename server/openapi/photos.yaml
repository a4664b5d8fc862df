photo:
  put:
    operationId: uploadPhoto
    description: >-
      Stores the image of a synced photo record as a JPEG of at most 2048 px, without metadata.
      A repeated upload changes nothing and returns the same `storage_path`.
      404 `record_not_found` for a missing or deleted record, 403 `photo_limit_reached` over the free limit.
    parameters:
      - $ref: 'common.yaml#/IdParameter'
    requestBody: {$ref: '#/ImageBody'}
    responses:
      '200':
        description: The image is stored.
        content:
          application/json:
            schema:
              type: object
              required: [storage_path]
              properties:
                storage_path: {type: string}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  get:
    operationId: getPhoto
    parameters:
      - $ref: 'common.yaml#/IdParameter'
      - name: size
        in: query
        description: A thumbnail is at most 480 px.
        schema: {type: string, enum: [full, thumbnail]}
    responses:
      '200':
        description: The image.
        content:
          image/jpeg:
            schema: {type: string, format: binary}
      default: {$ref: 'common.yaml#/ErrorResponse'}
logo:
  put:
    operationId: uploadLogo
    description: Replaces the logo with a PNG of at most 512 px. 403 `pro_required` on the free plan.
    requestBody: {$ref: '#/ImageBody'}
    responses:
      '200':
        description: The logo is stored. Each upload gets a new `logo_path`.
        content:
          application/json:
            schema:
              type: object
              required: [logo_path]
              properties:
                logo_path: {type: string}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  get:
    operationId: getLogo
    responses:
      '200':
        description: The logo.
        content:
          image/png:
            schema: {type: string, format: binary}
      default: {$ref: 'common.yaml#/ErrorResponse'}
  delete:
    operationId: deleteLogo
    responses:
      '204': {description: The account has no logo.}
      default: {$ref: 'common.yaml#/ErrorResponse'}

ImageBody:
  description: >-
    The bytes of a JPEG, PNG or WebP image of at most 25 MiB and 65 megapixels. Refusals: 400 `image_empty`,
    `image_unsupported`, `image_damaged` and `image_too_many_pixels`, and 413 `body_too_large`.
  content:
    application/octet-stream: {}
    image/*: {}
