import {regroupDigits} from '@smetka/domain/decimals';
import DecimalField from './DecimalField';

const AmountField = props => (
  <DecimalField
    suffix="₽"
    placeholder="0"
    formatText={regroupDigits}
    {...props}
  />
);

export default AmountField;
