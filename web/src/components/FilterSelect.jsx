import {Select} from '@mantine/core';

const FilterSelect = ({label, ...selectProps}) => (
  <Select
    aria-label={label}
    placeholder={label}
    clearable
    checkIconPosition="right"
    {...selectProps}
  />
);

export default FilterSelect;
