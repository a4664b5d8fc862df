import {Button} from '@mantine/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';
import OrderSelect from '../../components/fields/OrderSelect';

const MoveEntryDialog = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const [orderId, setOrderId] = useState(null);
  return (
    <Dialog title={t('sync.move.title')} onClose={onClose}>
      <OrderSelect
        data-autofocus
        label={t('sync.move.order')}
        value={orderId}
        onChange={setOrderId}
      />
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button disabled={!orderId} onClick={() => onSelect(orderId)}>
          {t('sync.move.confirm')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
};

export default MoveEntryDialog;
