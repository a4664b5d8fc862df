import {Box, Select, Text} from '@mantine/core';

/** One of `options` (`{value, label, description?}`). Mantine receives their indexes, so '' and null are valid values. */
const ChoiceSelect = ({options, value, onChange, ...selectProps}) => {
  const selectedIndex = options.findIndex(option => option.value === value);
  const renderOption = ({option, checked}) => (
    <Box miw={0}>
      <Text fw={checked ? 600 : undefined}>{option.label}</Text>
      <Text size="sm" opacity={0.8} truncate>
        {options[option.value].description}
      </Text>
    </Box>
  );
  return (
    <Select
      allowDeselect={false}
      data={options.map(({label}, index) => ({value: String(index), label}))}
      value={selectedIndex === -1 ? null : String(selectedIndex)}
      onChange={index => onChange(options[index].value)}
      renderOption={renderOption}
      comboboxProps={{width: 288, position: 'bottom-start'}}
      maxDropdownHeight={320}
      styles={{input: {textOverflow: 'ellipsis'}}}
      {...selectProps}
    />
  );
};

export default ChoiceSelect;
