import {Box, Title} from '@mantine/core';
import classes from './Card.module.css';

/** `isFlush` removes the padding, for a table or rows that have their own. */
const Card = ({title, action, isFlush, className, children, ...boxProps}) => (
  <Box
    className={[classes.card, className]}
    mod={{flush: isFlush}}
    {...boxProps}>
    {(title || action) && (
      <div className={classes.header}>
        {title && (
          <Title order={2} miw={0}>
            {title}
          </Title>
        )}
        {action}
      </div>
    )}
    {children}
  </Box>
);

export default Card;
