import {useFormField} from '@smetka/core/hooks/useFormField';
import {useFormContext} from 'react-hook-form';
import LabeledInput from './LabeledInput';

/** The text field `name` of the enclosing form. The keyboard's Next key moves to the field `nextName`. `formatText` rewrites the typed text. */
const TextField = ({
  name,
  nextName,
  formatText = text => text,
  ...inputProps
}) => {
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
      onChangeText={text => onChange(formatText(text))}
      onBlur={onBlur}
      errorText={errorText}
      {...nextKeyProps}
      {...inputProps}
    />
  );
};

export default TextField;
