import {Group, Text} from '@mantine/core';

/** An amount that follows a form's input. */
const SummaryLine = ({label, value, tone}) => (
  <Group justify="space-between" gap="0 0.75rem">
    <Text size="sm" c="dimmed">
      {label}
    </Text>
    <Text fw={600} c={tone}>
      {value}
    </Text>
  </Group>
);

export default SummaryLine;
