export default {
  title: 'Price list',
  actions: 'Price list actions',
  search: 'Find an item',
  filter: 'Filter by work type',
  clearFilter: 'Show all work types',
  allWorkTypes: 'All work types',
  noWorkType: 'No work type',
  estimatesUnchanged: 'Existing estimates will not change.',
  export: 'Export to CSV',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  empty: {
    title: 'The price list is empty',
    action: 'Add an item',
    message: 'Add your work and prices to put an estimate together in a minute',
  },
  item: {
    title: 'Price list item',
    newTitle: 'New item',
    name: 'Name',
    unit: 'Unit',
    price: 'Price',
    workType: 'Work type',
    perUnit: 'per {{unit}}',
    added: 'Added to the price list: {{name}}',
  },
  repricing: {
    title: 'Change prices',
    description: 'Raise or lower by a percentage',
    percent: 'Percentage',
    direction: 'Raise or lower',
    increase: 'Raise',
    decrease: 'Lower',
    rounding: 'Round to',
    summary: 'Prices to change: {{itemCount}}.',
    saved: 'Prices changed: {{itemCount}}',
  },
  import: {
    open: 'Import from a file',
    description: 'From Excel or CSV',
    title: 'Price list import',
    introTitle: 'Your price list from Excel',
    introMessage:
      'It needs a name column and a price column. You check everything before it is imported.',
    limits:
      'XLSX or CSV, up to {{megabyteCount}} MB and {{rowCount}} rows. Needs a connection.',
    drop: 'Drop your price list here',
    pickFile: 'Choose a file',
    otherFile: 'Choose another file',
    reading: 'Reading the file…',
    columns: 'File columns',
    sheet: 'Sheet',
    columnNumber: 'Column {{number}}',
    noColumn: 'No column',
    chooseColumn: 'Choose a column',
    unmapped: 'Choose the columns that hold the name and the price',
    tabs: {inserts: 'New', updates: 'Different', errors: 'Errors'},
    rows: 'File rows',
    row: 'Row',
    rowNumber: 'Row {{number}}',
    problem: 'What is wrong',
    shouldUpdate: 'Update items with the same name ({{itemCount}})',
    unchanged: 'Already in the price list, or repeated: {{itemCount}}.',
    errorNote:
      'Rows with errors ({{rowCount}}) are skipped. You can correct them in the file and import it again.',
    noItems:
      'No items with a price were found. Check the sheet and the columns.',
    save: 'Import',
    saveCount_one: 'Import {{count}} item',
    saveCount_other: 'Import {{count}} items',
    saved:
      'Price list imported. New: {{insertCount}}, updated: {{updateCount}}',
    errors: {
      name_missing: 'The name is missing',
      price_missing: 'The price is missing',
      number_invalid: 'The price is text, a range or a date',
      number_ambiguous:
        'This could be thousands or a fraction. Write 1200 or 1.20',
      number_negative: 'The price is below zero',
      number_too_large: 'The price is too large',
      text_too_long: 'The name, unit or work type is too long',
      price_not_in_roubles:
        'The column title says that the price is not in roubles',
      too_many_cells:
        'There are more cells than columns. A comma may have split the price',
      body_too_large:
        'The file is over {{megabyteCount}} MB. Remove its pictures or split it',
      import_unpacked_too_large:
        'The file holds too much data. Save the price list sheet on its own',
      import_too_many_rows:
        'The file has more than {{rowCount}} rows. Split it into parts',
      import_too_many_columns:
        'The file has more than {{columnCount}} columns. Delete the spare ones',
      import_too_many_sheets:
        'The file has more than {{sheetCount}} sheets. Delete the spare ones',
      import_file_empty: 'The file is empty. Choose another',
      import_format_unsupported:
        'This file cannot be read. Save it as XLSX or CSV',
      import_quotes_invalid:
        'A quotation mark is not closed. Close it or save the file as XLSX',
      import_mapping_invalid: 'These columns do not fit. Choose others',
      import_timeout: 'Reading the file takes too long. Try again or split it',
    },
  },
};
