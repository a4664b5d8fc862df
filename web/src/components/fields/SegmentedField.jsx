import {Input, SegmentedControl} from '@mantine/core';
import {useId} from 'react';
import classes from './fields.module.css';
import {useChoiceProps} from './useChoiceProps';

const SegmentedField = ({
  control,
  name,
  label,
  description,
  options,
  ...controlProps
}) => {
  const labelId = useId();
  const {data, value, onChange, error} = useChoiceProps(control, name, options);
  return (
    <Input.Wrapper
      size="md"
      label={label}
      labelElement="div"
      labelProps={{id: labelId}}
      description={description}
      error={error}>
      <SegmentedControl
        fullWidth
        withItemsBorders={false}
        aria-labelledby={labelId}
        classNames={{
          root: classes.segments,
          label: classes.segment,
          indicator: classes.indicator,
        }}
        data={data}
        value={value}
        onChange={onChange}
        {...controlProps}
      />
    </Input.Wrapper>
  );
};

export default SegmentedField;
