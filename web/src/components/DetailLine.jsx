import {Center, Group, Text} from '@mantine/core';

const TEXT_STYLE = {whiteSpace: 'pre-wrap'};

/** A small icon and a caption. Renders nothing without `text`. */
const DetailLine = ({icon: Icon, text, color = 'dimmed'}) =>
  text && (
    <Group gap={8} wrap="nowrap" align="flex-start" c={color}>
      <Center flex="none" mt={2}>
        <Icon size={15} />
      </Center>
      <Text size="sm" miw={0} style={TEXT_STYLE}>
        {text}
      </Text>
    </Group>
  );

export default DetailLine;
