import {Box, Group, Text} from '@mantine/core';
import {listDatedRecords} from '@smetka/core/hooks/orders/orderRecords';
import {useMaterialRow} from '@smetka/core/hooks/orders/useMaterialRow';
import {Check, Package, ShoppingCart} from 'lucide-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import VirtualList from '../../components/VirtualList';
import MaterialModal from './MaterialModal';
import RecordsCard from './RecordsCard';

const BUTTON_SIZE = 34;

/** `hasButtonColumn` keeps the amounts aligned when only some rows have a button. */
const MaterialRow = memo(({material, hasButtonColumn, onOpenEditor}) => {
  const {t} = useTranslation();
  const {subtitle, costText, billedText, markPurchased} =
    useMaterialRow(material);
  const isPlanned = !material.is_purchased;
  return (
    <ListRow
      icon={isPlanned ? ShoppingCart : Package}
      tone={isPlanned ? 'warning' : 'neutral'}
      title={
        <Group justify="space-between" gap="0 0.75rem">
          {material.name}
          <Text span inherit c={isPlanned ? 'dimmed' : undefined}>
            {costText}
          </Text>
        </Group>
      }
      subtitle={
        <Group justify="space-between" gap="0 0.75rem">
          {subtitle}
          {billedText && (
            <Text span inherit c="info">
              {t('orders.materials.billedTotal')} {billedText}
            </Text>
          )}
        </Group>
      }
      actions={
        isPlanned ? (
          <IconButton
            size={BUTTON_SIZE}
            icon={Check}
            label={t('orders.materials.markPurchased', {name: material.name})}
            onClick={markPurchased}
          />
        ) : (
          hasButtonColumn && <Box w={BUTTON_SIZE} visibleFrom="xs" />
        )
      }
      onClick={() =>
        onOpenEditor(MaterialModal, {
          orderId: material.order_id,
          materialId: material.id,
        })
      }>
      {isPlanned && (
        <Text size="sm" c="warning">
          {t('orders.materials.planned')}
        </Text>
      )}
      <SyncStatusLabel record={material} />
    </ListRow>
  );
});

const MaterialsPanel = ({group, onOpenEditor}) => {
  const {t} = useTranslation();
  const materials = listDatedRecords(group, 'materials');
  const addMaterial = () =>
    onOpenEditor(MaterialModal, {orderId: group.order.id});
  const hasPlanned = materials.some(material => !material.is_purchased);
  return (
    <RecordsCard addLabel={t('orders.materials.add')} onAdd={addMaterial}>
      {materials.length === 0 ? (
        <EmptyPlaceholder
          icon={Package}
          title={t('orders.materials.emptyTitle')}
          message={t('orders.materials.emptyMessage')}
        />
      ) : (
        <VirtualList
          label={t('orders.sections.materials')}
          rows={materials}
          renderRow={material => (
            <MaterialRow
              material={material}
              hasButtonColumn={hasPlanned}
              onOpenEditor={onOpenEditor}
            />
          )}
        />
      )}
    </RecordsCard>
  );
};

export default MaterialsPanel;
