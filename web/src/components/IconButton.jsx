import {ActionIcon} from '@mantine/core';

/** An outlined button. `label` is its tooltip and its accessible name. */
const IconButton = ({icon: Icon, label, iconSize = 18, ...buttonProps}) => (
  <ActionIcon
    variant="default"
    aria-label={label}
    title={label}
    {...buttonProps}>
    <Icon size={iconSize} />
  </ActionIcon>
);

export default IconButton;
