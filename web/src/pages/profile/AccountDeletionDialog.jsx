import {Button, Checkbox, Group, Stack, Text} from '@mantine/core';
import {useAccountDeletion} from '@smetka/core/hooks/profile/useAccountDeletion';
import {CircleAlert, Crown, Download} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';
import Notice from '../../components/Notice';

/** `accountExport` is the result of useAccountExport. */
const AccountDeletionDialog = ({accountExport, onClose}) => {
  const {t} = useTranslation();
  const deletion = useAccountDeletion();
  return (
    <Dialog title={t('account.deletion.title')} onClose={onClose}>
      <Stack gap="md">
        <Text c="dimmed">{deletion.message}</Text>
        <Stack gap={6}>
          {deletion.totals.map(({label, value}) => (
            <Group key={label} justify="space-between">
              <Text>{label}</Text>
              <Text fw={600}>{value}</Text>
            </Group>
          ))}
        </Stack>
        {deletion.warning && (
          <Notice tone="warning" icon={Crown}>
            {deletion.warning}
          </Notice>
        )}
        <Button
          variant="default"
          leftSection={<Download size={18} />}
          loading={accountExport.isExporting}
          onClick={accountExport.exportAccount}>
          {t('account.export.title')}
        </Button>
        <Checkbox
          label={t('account.deletion.acknowledgement')}
          checked={deletion.isAcknowledged}
          onChange={event =>
            deletion.setIsAcknowledged(event.currentTarget.checked)
          }
        />
        {deletion.errorText && (
          <Notice tone="danger" icon={CircleAlert}>
            {deletion.errorText}
          </Notice>
        )}
      </Stack>
      <DialogFooter>
        <Button variant="default" visibleFrom="xs" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button
          color="danger"
          disabled={!deletion.isAcknowledged || accountExport.isExporting}
          loading={deletion.isDeleting}
          onClick={deletion.confirmDeletion}>
          {t('account.deletion.confirm')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
};

export default AccountDeletionDialog;
