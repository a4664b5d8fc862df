import {useFormField} from '@smetka/core/hooks/useFormField';

/** Returns the props that connect a Mantine input to the field `name` of a form. */
export function useInputProps(control, name) {
  const {errorText, ...field} = useFormField(control, name);
  return {...field, error: errorText};
}
