import {Autocomplete, Text} from '@mantine/core';
import {useInputProps} from './useInputProps';

const keepOptions = ({options}) => options;

const renderOption = ({option}) => (
  <div>
    <Text>{option.label}</Text>
    <Text size="sm" opacity={0.8}>
      {option.description}
    </Text>
  </div>
);

/**
 * A text field that offers `suggestions` (`{value, label, description}`), which the caller has already filtered.
 * Enter takes the first one, and Tab keeps the typed text.
 */
const SuggestionField = ({
  control,
  name,
  suggestions,
  onSelect,
  ...inputProps
}) => {
  const field = useInputProps(control, name);
  return (
    <Autocomplete
      data={suggestions}
      selectFirstOptionOnChange={field.value !== ''}
      filter={keepOptions}
      renderOption={renderOption}
      onOptionSubmit={onSelect}
      {...field}
      {...inputProps}
    />
  );
};

export default SuggestionField;
