import {Button, Textarea} from '@mantine/core';
import {useDebtReminder} from '@smetka/core/hooks/finances/useDebtReminder';
import {Copy} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';

/** Shows the reminder for a DebtRow to edit and copy, because most desktop browsers have no share sheet. */
const ReminderDialog = ({row, onClose}) => {
  const {t} = useTranslation();
  const {buildReminder, copyReminder} = useDebtReminder(row);
  const [text, setText] = useState(buildReminder);

  const handleCopy = async () => {
    if (await copyReminder(text)) {
      onClose();
    }
  };

  return (
    <Dialog
      title={t('finances.debtors.reminderTitle')}
      size={560}
      onClose={onClose}>
      <Textarea
        label={t('finances.debtors.reminderText')}
        autosize
        maxRows={16}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <DialogFooter>
        <Button
          data-autofocus
          leftSection={<Copy size={18} />}
          onClick={handleCopy}>
          {t('finances.debtors.copy')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
};

export default ReminderDialog;
