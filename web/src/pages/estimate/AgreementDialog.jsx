import {Box, Button, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';
import ListRow from '../../components/ListRow';
import ProGate from '../../components/ProGate';

const renderRow = ({key, title, description, value}) => (
  <ListRow
    key={key}
    title={title}
    subtitle={description}
    trailing={<Text fw={600}>{value}</Text>}
  />
);

const renderTotalRow = row => (
  <Box px="xs" mx={-10} bdrs="md" bg="var(--color-row-highlight)">
    {renderRow(row)}
  </Box>
);

/** The agreed estimate and, for Pro, what changed since. `agreement` comes from useAgreement. */
const AgreementDialog = ({agreement, onOpenChangeOrder, onClose}) => {
  const {t} = useTranslation();
  return (
    <Dialog title={t('estimate.agreement.title')} size={660} onClose={onClose}>
      {renderTotalRow(agreement.agreedRow)}
      {agreement.hasChanges ? (
        <ProGate
          title={t('estimate.agreement.changed')}
          message={t('estimate.agreement.proMessage')}>
          {agreement.getChangeRows().map(renderRow)}
          {renderTotalRow(agreement.currentRow)}
        </ProGate>
      ) : (
        <Text c="dimmed">{t('estimate.agreement.unchanged')}</Text>
      )}
      {agreement.canOpenChangeOrder && (
        <Button
          variant="default"
          mt="sm"
          onClick={agreement.markChangeOrderSigned}>
          {t('estimate.agreement.markSigned')}
        </Button>
      )}
      <DialogFooter>
        <Button
          variant="subtle"
          color="danger"
          mr="auto"
          onClick={agreement.revokeAgreement}>
          {t('estimate.agreement.revoke')}
        </Button>
        <Button variant="default" onClick={agreement.agreeAgain}>
          {t('estimate.agreement.agreeAgain')}
        </Button>
        {agreement.canOpenChangeOrder && (
          <Button onClick={onOpenChangeOrder}>
            {t('estimate.agreement.changeOrder')}
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
};

export default AgreementDialog;
