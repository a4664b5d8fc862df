import {Box, UnstyledButton} from '@mantine/core';
import {Link} from 'react-router';
import IconTile from './IconTile';
import classes from './ListRow.module.css';

/** `trailing` is inside the row's link or button. `actions` is outside it, so it can hold buttons. */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  to,
  onClick,
  children,
}) => {
  const isInteractive = Boolean(to || onClick);
  const Content = isInteractive ? UnstyledButton : Box;
  return (
    <Box className={classes.row} mod={{interactive: isInteractive}}>
      <Content
        className={classes.content}
        component={to ? Link : undefined}
        to={to}
        onClick={onClick}>
        {icon && <IconTile icon={icon} tone={tone} />}
        {leading}
        <div className={classes.texts}>
          <div className={classes.title}>{title}</div>
          {subtitle && <div className={classes.subtitle}>{subtitle}</div>}
          {children}
        </div>
        {trailing}
      </Content>
      {actions && <div className={classes.actions}>{actions}</div>}
    </Box>
  );
};

export default ListRow;
