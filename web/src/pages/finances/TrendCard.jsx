import {BarChart} from '@mantine/charts';
import {Group, Paper, Text} from '@mantine/core';
import {useTrend} from '@smetka/core/hooks/finances/useTrend';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import SummaryLine from '../../components/SummaryLine';
import {getColorVariable} from '../../theme/cssVariables';
import LegendLabel from './LegendLabel';
import classes from './finances.module.css';

const getBarColor = (kopecks, {name, color}) =>
  name === 'profitKopecks' && kopecks < 0
    ? getColorVariable('dangerFill')
    : color;

const MonthTooltip = ({payload}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const month = payload?.[0]?.payload;
  if (!month) {
    return null;
  }
  return (
    <Paper withBorder shadow="md" p="sm" miw={200}>
      <Text fw={700}>{month.label}</Text>
      <SummaryLine
        label={t('finances.received')}
        value={formatAmount(month.receivedKopecks)}
      />
      <SummaryLine
        label={t('finances.profit')}
        value={formatAmount(month.profitKopecks)}
        tone={month.profitKopecks < 0 ? 'danger' : 'success'}
      />
    </Paper>
  );
};

/** Twelve months of income and profit. A click on a month selects it. */
const TrendCard = ({period, onSelect}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const trend = useTrend(period);
  if (!trend) {
    return null;
  }
  const {months, ticks} = trend;
  const selectedMonths = months.filter(month => month.isSelected);

  const handleClick = ({activeLabel}) => {
    const month = months.find(({shortLabel}) => shortLabel === activeLabel);
    if (month) {
      onSelect(month.period);
    }
  };

  return (
    <Card
      title={t('finances.trend.title')}
      className={classes.chartCard}
      action={
        <Group gap="0 1rem">
          {trend.legend.map(({label, color}) => (
            <LegendLabel key={color} color={color} label={label} />
          ))}
        </Group>
      }>
      <BarChart
        h={220}
        flex="1 1 auto"
        mt="sm"
        data={months}
        dataKey="shortLabel"
        series={[
          {
            name: 'receivedKopecks',
            label: t('finances.received'),
            color: getColorVariable('infoFill'),
          },
          {
            name: 'profitKopecks',
            label: t('finances.profit'),
            color: getColorVariable('successFill'),
          },
        ]}
        getBarColor={getBarColor}
        valueFormatter={kopecks => formatAmount(kopecks)}
        referenceAreas={[
          {
            x1: selectedMonths[0].shortLabel,
            x2: selectedMonths.at(-1).shortLabel,
            color: getColorVariable('accent'),
            fillOpacity: 0.16,
            strokeOpacity: 0,
            ifOverflow: 'visible',
          },
        ]}
        tickLine="none"
        strokeDasharray="0"
        gridColor={getColorVariable('border')}
        textColor={getColorVariable('secondaryText')}
        xAxisProps={{interval: 'equidistantPreserveEnd'}}
        yAxisProps={{
          ticks,
          domain: [ticks[0], ticks.at(-1)],
          tickFormatter: trend.formatTick,
          width: 72,
        }}
        barProps={{radius: [3, 3, 0, 0]}}
        barChartProps={{
          margin: {top: 8},
          barGap: 1,
          barCategoryGap: '18%',
          onClick: handleClick,
          'aria-label': t('finances.trend.title'),
          style: {cursor: 'pointer'},
        }}
        tooltipProps={{
          content: MonthTooltip,
          cursor: {
            fill: getColorVariable('controlBorder'),
            fillOpacity: 0.12,
            stroke: 'none',
          },
        }}
      />
    </Card>
  );
};

export default TrendCard;
