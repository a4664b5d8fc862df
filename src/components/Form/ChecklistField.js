import {useFormField} from '@smetka/core/hooks/useFormField';
import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {CheckboxRow} from '~components/Common';
import FieldLayout from './FieldLayout';

/** Any number of `options` (`{value, label}`). The field's value is an array. */
const ChecklistField = ({name, label, options}) => {
  const {
    value: values,
    onChange,
    errorText,
  } = useFormField(useFormContext().control, name);
  return (
    <FieldLayout label={label} errorText={errorText}>
      <View>
        {options.map(option => (
          <CheckboxRow
            key={option.value}
            label={option.label}
            isChecked={values.includes(option.value)}
            onChange={isChecked =>
              onChange(
                isChecked
                  ? [...values, option.value]
                  : values.filter(value => value !== option.value),
              )
            }
          />
        ))}
      </View>
    </FieldLayout>
  );
};

export default ChecklistField;
