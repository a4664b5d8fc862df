import {Box, Group, Text} from '@mantine/core';
import {getColorVariable} from '../../theme/cssVariables';

const LegendLabel = ({color, label}) => (
  <Group gap={8} wrap="nowrap">
    <Box w={10} h={10} bdrs={3} bg={getColorVariable(color)} />
    <Text size="sm" c="dimmed">
      {label}
    </Text>
  </Group>
);

export default LegendLabel;
