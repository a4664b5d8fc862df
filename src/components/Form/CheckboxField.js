import {useFormField} from '@smetka/core/hooks/useFormField';
import {useFormContext} from 'react-hook-form';
import {CheckboxRow} from '~components/Common';

const CheckboxField = ({name, label}) => {
  const {value, onChange} = useFormField(useFormContext().control, name);
  return <CheckboxRow label={label} isChecked={value} onChange={onChange} />;
};

export default CheckboxField;
