import {Box, Text} from '@mantine/core';
import classes from './Metric.module.css';

const MetricTile = ({label, value, tone, caption}) => (
  <div role="group" aria-label={label}>
    <Text size="sm" c="dimmed">
      {label}
    </Text>
    <Box className={classes.value} c={tone}>
      {value}
    </Box>
    {caption && (
      <Text component="div" size="sm" c="dimmed">
        {caption}
      </Text>
    )}
  </div>
);

export default MetricTile;
