import {ActionIcon, Box} from '@mantine/core';
import {useOrderMoney} from '@smetka/core/hooks/orders/useOrderMoney';
import {Eye, EyeOff} from 'lucide-react';
import MetricStrip from '../../components/MetricStrip';

const TOGGLE_INSET = 40;

const MoneyStrip = ({group}) => {
  const money = useOrderMoney(group);
  const owedTone = money.totals.owedKopecks > 0 ? 'warning' : undefined;
  const balance = {...money.balance, tone: money.balance.tone ?? owedTone};
  return (
    <Box pos="relative">
      <MetricStrip
        metrics={[money.total, money.received, balance, ...money.costMetrics]}
        pr={{sm: TOGGLE_INSET}}
      />
      <ActionIcon
        pos="absolute"
        top={2}
        right={2}
        aria-label={money.toggleLabel}
        title={money.toggleLabel}
        onClick={money.toggleProfit}>
        {money.isProfitHidden ? <EyeOff size={18} /> : <Eye size={18} />}
      </ActionIcon>
    </Box>
  );
};

export default MoneyStrip;
