import {Text} from '@mantine/core';
import TextField from './TextField';

const QuantityField = ({unit, ...fieldProps}) => (
  <TextField
    inputMode="decimal"
    rightSection={
      unit && (
        <Text c="dimmed" w="100%" pr="sm" ta="right" truncate>
          {unit}
        </Text>
      )
    }
    rightSectionWidth={72}
    rightSectionPointerEvents="none"
    {...fieldProps}
  />
);

export default QuantityField;
