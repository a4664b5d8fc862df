import {useController} from 'react-hook-form';
import {useErrorText} from './useErrorText.js';

/** Connects an input to the field `name` of a form. Returns `{value, onChange, onBlur, ref, errorText}`. */
export function useFormField(control, name) {
  const {field, fieldState} = useController({control, name});
  const getErrorText = useErrorText();
  return {
    ...field,
    errorText: fieldState.error && getErrorText(fieldState.error.message),
  };
}
