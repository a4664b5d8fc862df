import Card from './Card';
import classes from './Metric.module.css';

const MetricStrip = cardProps => (
  <Card className={classes.strip} {...cardProps} />
);

export default MetricStrip;
