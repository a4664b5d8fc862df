import {Textarea} from '@mantine/core';
import {useInputProps} from './useInputProps';

const MultilineField = ({control, name, ...inputProps}) => {
  const field = useInputProps(control, name);
  return (
    <Textarea autosize minRows={3} maxRows={12} {...field} {...inputProps} />
  );
};

export default MultilineField;
