import {Checkbox, Stack} from '@mantine/core';
import {useFormField} from '@smetka/core/hooks/useFormField';

/** Any number of `options` (`{value, label}`). The field's value is an array of strings. */
const ChecklistField = ({control, name, label, options}) => {
  const {value, onChange, errorText} = useFormField(control, name);
  return (
    <Checkbox.Group
      size="md"
      label={label}
      value={value}
      onChange={onChange}
      error={errorText}>
      <Stack gap="sm" my="xs">
        {options.map(option => (
          <Checkbox key={option.value} {...option} />
        ))}
      </Stack>
    </Checkbox.Group>
  );
};

export default ChecklistField;
