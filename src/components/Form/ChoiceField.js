import {useFormField} from '@smetka/core/hooks/useFormField';
import {useFormContext} from 'react-hook-form';
import {SegmentedControl} from '~components/Common';
import FieldLayout from './FieldLayout';

/** One of a few `options` (`{value, label}`). */
const ChoiceField = ({name, label, isLabelHidden, hint, options}) => {
  const {value, onChange, errorText} = useFormField(
    useFormContext().control,
    name,
  );
  return (
    <FieldLayout
      label={isLabelHidden ? null : label}
      hint={hint}
      errorText={errorText}>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldLayout>
  );
};

export default ChoiceField;
