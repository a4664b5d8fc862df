import {useNavigation} from '@react-navigation/native';
import {useDebtorsLink} from '@smetka/core/hooks/finances/useDebtors';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, ListRow, StatusBadge} from '~components/Common';

/** The rows that open Debtors and Expenses. */
const FinanceLinks = ({finances, period}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const debtors = useDebtorsLink();
  const proBadge = <StatusBadge tone="warning" label={t('plan.pro')} />;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={AlarmClock} tone={debtors.tone} />}
        title={t('finances.debtors.title')}
        subtitle={debtors.caption}
        subtitleColor={debtors.tone}
        value={debtors.value}
        trailing={!finances.isPro && proBadge}
        hasChevron={finances.isPro}
        onPress={() => navigation.navigate('Debtors')}
      />
      <ListRow
        leading={<IconTile icon={Wallet} tone="warning" />}
        title={t('finances.expenses.title')}
        subtitle={t('finances.expenses.hint')}
        value={finances.areExpensesShown && finances.metrics.expenses.value}
        trailing={!finances.areExpensesShown && proBadge}
        hasChevron={finances.areExpensesShown}
        onPress={() => navigation.navigate('Expenses', {period})}
      />
    </ListCard>
  );
};

export default FinanceLinks;
