import Card from './Card';
import classes from './Metric.module.css';
import MetricTile from './MetricTile';

/** Equal columns that are wide enough for the longest value of `metrics`, so wrapped rows stay aligned. */
const MetricStrip = ({metrics, ...cardProps}) => (
  <Card
    className={classes.strip}
    style={{
      '--value-length': Math.max(...metrics.map(({value}) => value.length)),
    }}
    {...cardProps}>
    {metrics.map(({label, value, tone, caption}) => (
      <MetricTile
        key={label}
        label={label}
        value={value}
        tone={tone}
        caption={caption}
      />
    ))}
  </Card>
);

export default MetricStrip;
