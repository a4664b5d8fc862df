import {useFormat} from '@smetka/core/hooks/useFormat';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {memo} from 'react';
import {CardSegment, ListRow, SyncStatusLabel} from '~components/Common';

const PriceItemRow = ({item, isFirst, isLast, onPress}) => {
  const {formatPerUnit} = useLineFormat();
  const {formatAmount} = useFormat();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="price-item"
        title={item.name}
        subtitle={formatPerUnit(item.unit)}
        value={formatAmount(item.price_kopecks)}
        onPress={() => onPress(item.id)}>
        <SyncStatusLabel record={item} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(PriceItemRow);
