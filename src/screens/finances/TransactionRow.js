import {useNavigation} from '@react-navigation/native';
import {getEditorParameters} from '@smetka/core/hooks/editorParameters';
import {useTransactionRow} from '@smetka/core/hooks/finances/useTransactionRow';
import {joinDetails} from '@smetka/domain/text';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Fuel from 'lucide-react-native/icons/fuel';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import {memo} from 'react';
import {Keyboard} from 'react-native';
import {
  CardSegment,
  IconTile,
  ListRow,
  SyncStatusLabel,
} from '~components/Common';
import {EDITOR_ROUTES_BY_TABLE} from '~routes/editorRoutes';

const ICONS = {
  payment: ArrowDownLeft,
  refund: ArrowUpRight,
  material: Package,
  fuel: Fuel,
  tools: Wrench,
  rent: Warehouse,
  crew_pay: HardHat,
  delivery: Truck,
  other: Wallet,
};

const TransactionRow = ({transaction, isOrderHidden, isFirst, isLast}) => {
  const navigation = useNavigation();
  const row = useTransactionRow(transaction);
  const {table, record} = transaction;
  const details =
    table === 'receipts'
      ? [row.clientName ?? row.orderTitle]
      : [!isOrderHidden && row.orderTitle, record.note];

  const handlePress = () => {
    // On Android, a search field under a sheet route keeps the keyboard focus.
    Keyboard.dismiss();
    navigation.navigate(
      EDITOR_ROUTES_BY_TABLE[table],
      getEditorParameters(table, record),
    );
  };

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="transaction"
        leading={<IconTile icon={ICONS[row.iconKey]} tone={row.tone} />}
        title={row.title}
        subtitle={joinDetails([row.dateText, ...details])}
        subtitleLineCount={2}
        value={row.amountText}
        valueColor={row.amountTone}
        onPress={handlePress}>
        <SyncStatusLabel record={record} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(TransactionRow);
