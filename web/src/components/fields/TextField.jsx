import {Autocomplete, TextInput} from '@mantine/core';
import {useInputProps} from './useInputProps';

const MAX_SUGGESTION_COUNT = 20;

const TextField = ({control, name, suggestions, ...inputProps}) => {
  const field = useInputProps(control, name);
  return suggestions ? (
    <Autocomplete
      data={[...new Set(suggestions)]}
      limit={MAX_SUGGESTION_COUNT}
      {...field}
      {...inputProps}
    />
  ) : (
    <TextInput autoComplete="off" {...field} {...inputProps} />
  );
};

export default TextField;
