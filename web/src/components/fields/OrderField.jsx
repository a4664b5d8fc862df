import OrderSelect from './OrderSelect';
import {useInputProps} from './useInputProps';

const OrderField = ({control, name, ...selectProps}) => (
  <OrderSelect {...useInputProps(control, name)} {...selectProps} />
);

export default OrderField;
