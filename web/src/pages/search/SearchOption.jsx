import {Box, Text} from '@mantine/core';
import StatusBadge from '../../components/StatusBadge';
import classes from './search.module.css';

/** One SearchResult. The focus stays in the search field, which handles the keys. */
const SearchOption = ({
  result: {icon: Icon, title, subtitle, status, onSelect},
  isActive,
  ...elementProps
}) => (
  <div
    role="option"
    aria-selected={isActive}
    className={classes.result}
    onMouseDown={event => event.preventDefault()}
    onClick={onSelect}
    {...elementProps}>
    <Icon size={18} />
    <Box flex={1} miw={0}>
      <Text fw={600} lineClamp={2}>
        {title}
      </Text>
      <Text size="sm" c="dimmed" truncate>
        {subtitle}
      </Text>
    </Box>
    {status && (
      <Box visibleFrom="xs">
        <StatusBadge status={status} />
      </Box>
    )}
  </div>
);

export default SearchOption;
