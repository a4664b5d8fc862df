// A mapping holds the file's column index, or null, for each field of a price item.

export const MAPPING_FIELDS = [
  {name: 'name_column', labelKey: 'priceList.item.name', isRequired: true},
  {name: 'price_column', labelKey: 'priceList.item.price', isRequired: true},
  {name: 'unit_column', labelKey: 'priceList.item.unit'},
  {name: 'work_type_column', labelKey: 'priceList.item.workType'},
];

export function isMappingComplete(mapping) {
  return MAPPING_FIELDS.every(
    ({name, isRequired}) => !isRequired || mapping[name] !== null,
  );
}
