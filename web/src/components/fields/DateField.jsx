import DateInput from './DateInput';
import {useInputProps} from './useInputProps';

const DateField = ({control, name, ...inputProps}) => {
  const field = useInputProps(control, name);
  return <DateInput {...field} {...inputProps} />;
};

export default DateField;
