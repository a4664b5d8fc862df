import {useNavigation} from '@react-navigation/native';
import {useMaterialRow} from '@smetka/core/hooks/orders/useMaterialRow';
import Check from 'lucide-react-native/icons/check';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import User from 'lucide-react-native/icons/user';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardSegment,
  IconButton,
  IconLabel,
  ListRow,
  SyncStatusLabel,
} from '~components/Common';

const MaterialRow = ({material, isFirst, isLast}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {subtitle, costText, billedText, markPurchased} =
    useMaterialRow(material);
  const isPlanned = !material.is_purchased;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={material.name}
        subtitle={subtitle}
        value={costText}
        valueColor={isPlanned ? 'secondaryText' : 'text'}
        control={
          isPlanned && (
            <IconButton
              icon={Check}
              variant="soft"
              label={t('orders.materials.markPurchased', {name: material.name})}
              onPress={markPurchased}
            />
          )
        }
        onPress={() =>
          navigation.navigate('MaterialEdit', {
            orderId: material.order_id,
            materialId: material.id,
          })
        }>
        {billedText && (
          <IconLabel
            icon={User}
            color="info"
            text={`${t('orders.materials.billedTotal')} ${billedText}`}
          />
        )}
        {isPlanned && (
          <IconLabel
            icon={ShoppingCart}
            color="warning"
            text={t('orders.materials.planned')}
          />
        )}
        <SyncStatusLabel record={material} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(MaterialRow);
