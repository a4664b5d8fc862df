priceListPreview:
  post:
    operationId: previewPriceListImport
    summary: Reads a CSV or XLSX price list and stores nothing.
    description: >-
      The column parameters replace the whole detected mapping. With any of them,
      `name_column` and `price_column` are required, and an omitted column is not read.
    parameters:
      - {name: sheet_index, in: query, schema: {$ref: '#/TableIndex'}}
      - {name: name_column, in: query, schema: {$ref: '#/TableIndex'}}
      - {name: unit_column, in: query, schema: {$ref: '#/TableIndex'}}
      - {name: price_column, in: query, schema: {$ref: '#/TableIndex'}}
      - {name: work_type_column, in: query, schema: {$ref: '#/TableIndex'}}
    requestBody:
      content:
        application/octet-stream:
          schema: {type: string, format: binary}
    responses:
      '200':
        description: The items that were read, and the rows that were not.
        content:
          application/json:
            schema: {$ref: '#/PriceListPreview'}
      default: {$ref: 'common.yaml#/ErrorResponse'}

TableIndex: {type: integer, minimum: 0, description: Zero-based.}
NullableTableIndex: {type: integer, minimum: 0, nullable: true}
PriceListPreview:
  type: object
  additionalProperties: false
  required:
    [
      price_items,
      row_errors,
      header_row_number,
      columns,
      mapping,
      sheet_names,
      sheet_index,
    ]
  properties:
    price_items: {type: array, items: {$ref: '#/ImportedPriceItem'}}
    row_errors: {type: array, items: {$ref: '#/ImportRowError'}}
    header_row_number: {type: integer, minimum: 1, nullable: true}
    columns: {type: array, items: {$ref: '#/ImportColumn'}}
    mapping: {$ref: '#/ImportMapping'}
    sheet_names:
      type: array
      description: A CSV file has one sheet with an empty name.
      items: {type: string}
    sheet_index: {$ref: '#/TableIndex'}
ImportedPriceItem:
  type: object
  additionalProperties: false
  required: [name, unit, price_kopecks, work_type]
  properties:
    name: {$ref: 'common.yaml#/Name'}
    unit: {$ref: 'common.yaml#/Unit'}
    price_kopecks: {$ref: 'common.yaml#/Kopecks'}
    work_type: {$ref: 'common.yaml#/Label'}
ImportRowError:
  type: object
  required: [row_number, code, message]
  properties:
    row_number:
      {type: integer, minimum: 1, description: As a spreadsheet shows it.}
    code:
      type: string
      enum:
        - columns_not_found
        - name_missing
        - number_ambiguous
        - number_invalid
        - number_negative
        - number_too_large
        - price_missing
        - price_not_in_roubles
        - text_too_long
        - too_many_cells
    message: {type: string}
ImportColumn:
  type: object
  required: [index, title, sample_cells]
  properties:
    index: {$ref: '#/TableIndex'}
    title: {type: string, description: Empty when the table has no header.}
    sample_cells: {type: array, items: {type: string}}
ImportMapping:
  type: object
  required: [name_column, unit_column, price_column, work_type_column]
  properties:
    name_column: {$ref: '#/NullableTableIndex'}
    unit_column: {$ref: '#/NullableTableIndex'}
    price_column: {$ref: '#/NullableTableIndex'}
    work_type_column: {$ref: '#/NullableTableIndex'}
