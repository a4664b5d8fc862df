import {Group, Text} from '@mantine/core';
import {useDebtorsLink} from '@smetka/core/hooks/finances/useDebtors';
import {AlarmClock, ChevronRight, Crown, Wallet} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import StatusBadge from '../../components/StatusBadge';
import classes from './finances.module.css';
import {buildPeriodQuery} from './usePeriodParams';

const LinkCard = ({
  title,
  caption,
  captionTone = 'dimmed',
  value,
  isLocked,
  ...rowProps
}) => {
  const {t} = useTranslation();
  return (
    <Card isFlush>
      <ListRow
        title={
          <Group justify="space-between" gap="0 0.75rem">
            <div>
              {title}
              <Text size="sm" fw={400} c={captionTone}>
                {caption}
              </Text>
            </div>
            {!isLocked && <span>{value}</span>}
          </Group>
        }
        trailing={
          isLocked ? (
            <StatusBadge icon={Crown} tone="warning" label={t('plan.pro')} />
          ) : (
            <ChevronRight size={18} color="var(--color-control-border)" />
          )
        }
        {...rowProps}
      />
    </Card>
  );
};

/** The cards that open Debtors and Expenses. */
const FinanceLinks = ({finances, period}) => {
  const {t} = useTranslation();
  const debtors = useDebtorsLink();
  return (
    <div className={classes.cards}>
      <LinkCard
        to="/finances/debtors"
        icon={AlarmClock}
        tone={debtors.tone}
        title={t('finances.debtors.title')}
        caption={debtors.caption}
        captionTone={debtors.tone}
        value={debtors.value}
        isLocked={!finances.isPro}
      />
      <LinkCard
        to={`/finances/expenses?${buildPeriodQuery(period)}`}
        icon={Wallet}
        tone="warning"
        title={t('finances.expenses.title')}
        caption={t('finances.expenses.hint')}
        value={finances.metrics.expenses.value}
        isLocked={!finances.areExpensesShown}
      />
    </div>
  );
};

export default FinanceLinks;
