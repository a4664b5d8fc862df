import {Center} from '@mantine/core';
import {getToneStyle} from './toneStyle';

const IconTile = ({icon: Icon, tone = 'neutral', size = 40, isRound}) => (
  <Center
    component="span"
    w={size}
    h={size}
    flex="none"
    bdrs={isRound ? '50%' : 'md'}
    style={getToneStyle(tone)}>
    <Icon size={size / 2} />
  </Center>
);

export default IconTile;
