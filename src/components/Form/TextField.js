import {useFormField} from '@smetka/core/hooks/useFormField';
import {useFormContext} from 'react-hook-form';
import LabeledInput from './LabeledInput';

/** The text field `name` of the enclosing form. The keyboard's Next key moves to the field `nextName`. */
const TextField = ({name, nextName, ...inputProps}) => {
  const {control, setFocus} = useFormContext();
  const {value, onChange, onBlur, ref, errorText} = useFormField(control, name);
  const nextKeyProps = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <LabeledInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={errorText}
      {...nextKeyProps}
      {...inputProps}
    />
  );
};

export default TextField;
