// The sheet and the columns of an import, as choices that the phone and the web version render.
import {assignColumn} from '@smetka/domain/spreadsheet/columns';
import {MAPPING_FIELDS} from './importMapping.js';

/**
 * Returns `{name, label, value, options, isMissing, onChange}` for the sheet, if there are several, and for each field.
 * @param {object} source The result of useImportPreview.
 */
export function listImportChoices(
  t,
  {preview, mapping, changeMapping, changeSheet},
) {
  if (!preview) {
    return [];
  }
  const columnOptions = preview.columns.map(({index, title, sample_cells}) => ({
    value: index,
    label: title || t('priceList.import.columnNumber', {number: index + 1}),
    description: sample_cells.join('; '),
  }));
  const sheetChoice = preview.sheet_names.length > 1 && {
    name: 'sheet_index',
    label: t('priceList.import.sheet'),
    value: preview.sheet_index,
    options: preview.sheet_names.map((label, value) => ({value, label})),
    onChange: changeSheet,
  };
  const columnChoices = MAPPING_FIELDS.map(({name, labelKey, isRequired}) => ({
    name,
    label: t(labelKey),
    value: mapping[name],
    options: isRequired
      ? columnOptions
      : [
          ...columnOptions,
          {value: null, label: t('priceList.import.noColumn')},
        ],
    isMissing: isRequired && mapping[name] === null,
    onChange: index => changeMapping(assignColumn(mapping, name, index)),
  }));
  return [sheetChoice, ...columnChoices].filter(Boolean);
}
