import TextField from './TextField';

const AmountField = props => (
  <TextField
    inputMode="decimal"
    rightSection="₽"
    rightSectionPointerEvents="none"
    {...props}
  />
);

export default AmountField;
