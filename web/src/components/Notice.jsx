import {Box, Group} from '@mantine/core';
import {getToneStyle} from './toneStyle';

const Notice = ({tone = 'neutral', icon: Icon, action, children}) => (
  <Group
    role="status"
    gap="xs"
    px="sm"
    py="xs"
    bdrs="md"
    fz="sm"
    fw={500}
    style={getToneStyle(tone)}>
    {Icon && <Icon size={16} />}
    <Box flex="1 1 8rem" miw={0}>
      {children}
    </Box>
    {action}
  </Group>
);

export default Notice;
