import {ScreenList} from '~components/Layout';
import TransactionRow from './TransactionRow';

const TransactionList = ({transactions, ...listProps}) => (
  <ScreenList
    data={transactions}
    keyExtractor={transaction => transaction.id}
    renderItem={({item, index}) => (
      <TransactionRow
        transaction={item}
        isFirst={index === 0}
        isLast={index === transactions.length - 1}
      />
    )}
    {...listProps}
  />
);

export default TransactionList;
