import Card from './Card';
import classes from './Metric.module.css';

const MetricStrip = ({children}) => (
  <Card className={classes.strip}>{children}</Card>
);

export default MetricStrip;
