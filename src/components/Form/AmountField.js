import DecimalField from './DecimalField';

const AmountField = props => (
  <DecimalField suffix="₽" placeholder="0" {...props} />
);

export default AmountField;
