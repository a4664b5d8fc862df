import {useNavigation} from '@react-navigation/native';
import {listDatedRecords} from '@smetka/core/hooks/orders/orderRecords';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {EmptyPlaceholder} from '~components/Common';
import buildRecordRows from '~components/Layout/buildRecordRows';
import MaterialRow from './MaterialRow';

const useMaterialsSection = (group, {isOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const materials = listDatedRecords(group, 'materials');

  const renderRow = ({type, record, isFirst, isLast}) =>
    type === 'empty' ? (
      <EmptyPlaceholder
        icon={Package}
        title={t('orders.materials.emptyTitle')}
        message={t('orders.materials.emptyMessage')}
      />
    ) : (
      <MaterialRow material={record} isFirst={isFirst} isLast={isLast} />
    );

  return {
    key: 'materials',
    label: t('orders.sections.materials'),
    count: materials.length,
    rows: isOpen ? buildRecordRows(materials) : [],
    renderRow,
    action: {
      label: t('orders.materials.material'),
      icon: Plus,
      onPress: () =>
        navigation.navigate('MaterialEdit', {orderId: group.order.id}),
    },
  };
};

export default useMaterialsSection;
