import {useTodayMoney} from '@smetka/core/hooks/today/useTodayMoney';
import {ArrowDownLeft, HandCoins} from 'lucide-react';
import {Link} from 'react-router';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import MetricTile from '../../components/MetricTile';
import classes from './today.module.css';

const MoneyTile = ({to, metric, icon, tone}) => (
  <Card
    component={Link}
    to={to}
    aria-label={`${metric.label}: ${metric.value}, ${metric.caption}`}
    className={classes.tile}>
    <MetricTile {...metric} />
    <IconTile icon={icon} tone={tone} />
  </Card>
);

const MoneyTiles = () => {
  const {owed, received, canOpenDebtors} = useTodayMoney();
  return (
    <div className={classes.tiles}>
      <MoneyTile
        to={canOpenDebtors ? '/finances/debtors' : '/orders?filter=unpaid'}
        metric={owed}
        icon={HandCoins}
        tone="warning"
      />
      <MoneyTile
        to="/finances"
        metric={received}
        icon={ArrowDownLeft}
        tone="success"
      />
    </div>
  );
};

export default MoneyTiles;
