import {useNavigation} from '@react-navigation/native';
import {useRecentTransactions} from '@smetka/core/hooks/finances/useTransactions';
import {SPACING} from '@smetka/core/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '~components/Common';
import TransactionRow from './TransactionRow';

const RecentTransactions = ({period}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const transactions = useRecentTransactions(period);
  if (transactions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('finances.transactions.recent')}
        action={{
          label: t('common.all'),
          onPress: () => navigation.navigate('Transactions', {period}),
        }}
      />
      <View style={styles.rows}>
        {transactions.map((transaction, index) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            isFirst={index === 0}
            isLast={index === transactions.length - 1}
          />
        ))}
      </View>
    </>
  );
};

// The screen already puts a gap after the card, and so does its last row.
const styles = StyleSheet.create({rows: {marginBottom: -SPACING.cardGap}});

export default RecentTransactions;
