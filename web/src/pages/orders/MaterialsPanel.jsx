import {Button, Group, Text} from '@mantine/core';
import {listDatedRecords} from '@smetka/core/hooks/orders/orderRecords';
import {useMaterialRow} from '@smetka/core/hooks/orders/useMaterialRow';
import {Check, Package, Plus, ShoppingCart} from 'lucide-react';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import MaterialModal from './MaterialModal';

const MaterialRow = memo(({material, onOpenEditor}) => {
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
        isPlanned && (
          <IconButton
            icon={Check}
            label={t('orders.materials.markPurchased', {name: material.name})}
            onClick={markPurchased}
          />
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
  return (
    <Card isFlush>
      {materials.map(material => (
        <MaterialRow
          key={material.id}
          material={material}
          onOpenEditor={onOpenEditor}
        />
      ))}
      {materials.length === 0 ? (
        <EmptyPlaceholder
          icon={Package}
          title={t('orders.materials.emptyTitle')}
          message={t('orders.materials.emptyMessage')}
          actionLabel={t('orders.materials.add')}
          actionIcon={Plus}
          onAction={addMaterial}
        />
      ) : (
        <Button
          variant="default"
          mx="md"
          my="xs"
          leftSection={<Plus size={18} />}
          onClick={addMaterial}>
          {t('orders.materials.add')}
        </Button>
      )}
    </Card>
  );
};

export default MaterialsPanel;
