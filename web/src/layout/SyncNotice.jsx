// The notice above every page for the first download, a lost connection and unsent entries.
import {Anchor, Progress} from '@mantine/core';
import {useSyncStatus} from '@smetka/core/hooks/useSyncStatus';
import {useTranslation} from 'react-i18next';
import {Link, useMatch} from 'react-router';
import Notice from '../components/Notice';
import {SYNC_ICONS_BY_KIND} from './syncIcons';

const SyncNotice = () => {
  const {t} = useTranslation();
  const {kind, tone, text, progress} = useSyncStatus();
  const isSyncPage = useMatch('/sync');
  if (isSyncPage || kind === 'synced' || kind === 'sending') {
    return null;
  }

  const action =
    kind === 'downloading' ? (
      <Progress
        value={Math.floor(progress * 100)}
        color={tone}
        bg="var(--color-surface)"
        flex="1 1 10rem"
        aria-label={text}
      />
    ) : (
      <Anchor
        component={Link}
        to="/sync"
        inherit
        c="inherit"
        underline="always">
        {t('web.syncDetails')}
      </Anchor>
    );
  return (
    <Notice tone={tone} icon={SYNC_ICONS_BY_KIND[kind]} action={action}>
      {text}
    </Notice>
  );
};

export default SyncNotice;
