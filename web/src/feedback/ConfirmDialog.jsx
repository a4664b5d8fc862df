import {Button, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import Dialog from '../components/Dialog';
import DialogFooter from '../components/DialogFooter';
import classes from './feedback.module.css';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) => {
  const {t} = useTranslation();
  return (
    <Dialog title={title} size={440} onClose={() => onClose(false)}>
      {message && <Text className={classes.message}>{message}</Text>}
      <DialogFooter>
        <Button
          variant="default"
          mod={{autofocus: isDestructive}}
          onClick={() => onClose(false)}>
          {cancelLabel ?? t('common.cancel')}
        </Button>
        <Button
          color={isDestructive ? 'danger' : 'primary'}
          mod={{autofocus: !isDestructive}}
          onClick={() => onClose(true)}>
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
};

export default ConfirmDialog;
