import {Title, UnstyledButton} from '@mantine/core';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import VirtualList from '../../components/VirtualList';
import PriceItemModal from './PriceItemModal';
import classes from './priceList.module.css';

const WorkTypeRow = memo(({workType, count}) => {
  const {t} = useTranslation();
  return (
    <div className={classes.workType}>
      <Title order={2} size="h3">
        {workType || t('priceList.noWorkType')}
      </Title>
      <span className={classes.count}>{count}</span>
    </div>
  );
});

const PriceItemRow = memo(({item, onOpenEditor}) => {
  const {formatPerUnit} = useLineFormat();
  const {formatAmount} = useFormat();
  return (
    <UnstyledButton
      data-testid="price-item"
      className={classes.item}
      onClick={() => onOpenEditor(PriceItemModal, {priceItemId: item.id})}>
      <span className={classes.name}>
        {item.name}{' '}
        <SyncStatusLabel record={item} isCompact={!item.failed_entry} />
      </span>
      <span className={classes.price}>{formatAmount(item.price_kopecks)}</span>
      <span className={classes.unit}>{formatPerUnit(item.unit)}</span>
    </UnstyledButton>
  );
});

/** The virtualized `rows` of usePriceList. */
const PriceRows = ({rows, onOpenEditor}) => {
  const {t} = useTranslation();
  return (
    <VirtualList
      label={t('priceList.title')}
      rows={rows}
      renderRow={row =>
        row.type === 'item' ? (
          <PriceItemRow item={row.item} onOpenEditor={onOpenEditor} />
        ) : (
          <WorkTypeRow workType={row.workType} count={row.count} />
        )
      }
    />
  );
};

export default PriceRows;
