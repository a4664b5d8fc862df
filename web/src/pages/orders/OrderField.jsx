import {useInputProps} from '../../components/fields/useInputProps';
import OrderSelect from './OrderSelect';

const OrderField = ({control, name, ...selectProps}) => (
  <OrderSelect {...useInputProps(control, name)} {...selectProps} />
);

export default OrderField;
