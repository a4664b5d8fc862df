import {Center} from '@mantine/core';
import {getAvatarTone} from '@smetka/core/tokens';
import {getInitials} from '@smetka/domain/text';
import {getToneStyle} from './toneStyle';

const Avatar = ({name, size = 40}) => (
  <Center
    aria-hidden
    component="span"
    w={size}
    h={size}
    flex="none"
    bdrs="50%"
    fz={Math.round(size * 0.375)}
    fw={600}
    style={getToneStyle(getAvatarTone(name))}>
    {getInitials(name)}
  </Center>
);

export default Avatar;
