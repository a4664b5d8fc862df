import {Anchor, Group, Loader, SimpleGrid, Stack} from '@mantine/core';
import {useAccountExport} from '@smetka/core/hooks/profile/useAccountExport';
import {useSignOut} from '@smetka/core/hooks/profile/useSignOut';
import {useLegalUrls} from '@smetka/core/hooks/useLegalUrls';
import {useSyncStatus} from '@smetka/core/hooks/useSyncStatus';
import {Download, LogOut, RefreshCw, Trash, UserX} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PageHeader from '../../components/PageHeader';
import AccountDeletionDialog from './AccountDeletionDialog';
import BusinessCard from './BusinessCard';
import DevicesCard from './DevicesCard';
import PlanCard from './PlanCard';
import PreferencesCard from './PreferencesCard';

const LegalLink = props => (
  <Anchor
    {...props}
    target="_blank"
    size="sm"
    c="dimmed"
    underline="always"
    py={6}
  />
);

const ProfilePage = () => {
  const {t} = useTranslation();
  const {privacyUrl, consentUrl} = useLegalUrls();
  const syncStatus = useSyncStatus();
  const accountExport = useAccountExport();
  const [requestSignOut, isSigningOut] = useSignOut();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  return (
    <>
      <PageHeader title={t('account.title')} />
      <SimpleGrid cols={{base: 1, sm: 2}} spacing="md">
        <Stack gap="md">
          <BusinessCard />
          <PreferencesCard />
          <DevicesCard />
        </Stack>
        <Stack gap="md">
          <PlanCard />
          <Card isFlush title={t('account.dataSection')}>
            <ListRow
              icon={RefreshCw}
              tone={syncStatus.tone}
              title={t('sync.title')}
              subtitle={syncStatus.text}
              to="/sync"
            />
            <ListRow
              icon={Trash}
              title={t('account.deleted.title')}
              to="/deleted"
            />
            <ListRow
              icon={Download}
              title={t('account.export.title')}
              subtitle={accountExport.hint}
              trailing={accountExport.isExporting && <Loader size={18} />}
              onClick={accountExport.exportAccount}
            />
            <ListRow
              icon={LogOut}
              title={t('account.signOut.action')}
              trailing={isSigningOut && <Loader size={18} />}
              onClick={requestSignOut}
            />
            <ListRow
              icon={UserX}
              tone="danger"
              title={t('account.deletion.action')}
              onClick={() => setIsDeletionOpen(true)}
            />
          </Card>
        </Stack>
      </SimpleGrid>
      <Group justify="center" gap="0 1.5rem">
        <LegalLink href={privacyUrl}>{t('account.privacy')}</LegalLink>
        <LegalLink href={consentUrl}>{t('account.consent')}</LegalLink>
      </Group>
      {isDeletionOpen && (
        <AccountDeletionDialog
          accountExport={accountExport}
          onClose={() => setIsDeletionOpen(false)}
        />
      )}
    </>
  );
};

export default ProfilePage;
