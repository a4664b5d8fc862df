import {Checkbox} from '@mantine/core';
import {useInputProps} from './useInputProps';

const CheckboxField = ({control, name, ...inputProps}) => {
  const {value, ...field} = useInputProps(control, name);
  return <Checkbox checked={value} {...field} {...inputProps} />;
};

export default CheckboxField;
