import {useInputProps} from './useInputProps';

/** Like useInputProps for a choice among `options`, whose values Mantine receives as strings. */
export function useChoiceProps(control, name, options) {
  const {value, onChange, ...field} = useInputProps(control, name);
  const findOption = text =>
    options.find(option => String(option.value) === text);
  return {
    ...field,
    data: options.map(option => ({
      value: String(option.value),
      label: option.label,
    })),
    value: findOption(String(value)) ? String(value) : null,
    onChange: text => onChange(findOption(text)?.value ?? null),
  };
}
