import {useFormat} from '@smetka/core/hooks/useFormat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSegment, ListRow, SyncStatusLabel} from '~components/Common';

const PriceItemRow = ({item, isFirst, isLast, onPress}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="price-item"
        title={item.name}
        subtitle={item.unit && t('priceList.item.perUnit', {unit: item.unit})}
        value={formatAmount(item.price_kopecks)}
        onPress={() => onPress(item.id)}>
        <SyncStatusLabel record={item} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(PriceItemRow);
