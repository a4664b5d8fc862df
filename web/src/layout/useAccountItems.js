import {useFormat} from '@smetka/core/hooks/useFormat';
import {selectIsOffline} from '@smetka/core/redux/reducers/syncSlice';
import {
  selectFailedEntries,
  selectPendingEntries,
} from '@smetka/core/redux/selectors/outboxSelectors';
import {selectIsPro} from '@smetka/core/redux/selectors/planSelectors';
import {selectAccount} from '@smetka/core/redux/selectors/recordSelectors';
import {
  CloudAlert,
  CloudCheck,
  CloudOff,
  CloudUpload,
  Crown,
  Settings,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

function useSyncItem() {
  const {t} = useTranslation();
  const failedCount = useSelector(selectFailedEntries).length;
  const pendingCount = useSelector(selectPendingEntries).length;
  const isOffline = useSelector(selectIsOffline);

  if (failedCount > 0) {
    return {
      icon: CloudAlert,
      label: t('web.sync.failed', {entryCount: failedCount}),
      isHighlighted: true,
    };
  }
  if (pendingCount > 0) {
    return {
      icon: CloudUpload,
      label: t('web.sync.pending', {entryCount: pendingCount}),
    };
  }
  return isOffline
    ? {icon: CloudOff, label: t('errors.network_unavailable')}
    : {icon: CloudCheck, label: t('web.sync.synced')};
}

function usePlanLabel({pro_until: proUntil}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const isPro = useSelector(selectIsPro);
  if (!isPro) {
    return t('web.plan.free');
  }
  return proUntil
    ? t('web.plan.proUntil', {date: formatDate(proUntil)})
    : t('web.plan.pro');
}

/** Returns the sidebar's entries for sync status, plan and profile. */
export function useAccountItems() {
  const {t} = useTranslation();
  const account = useSelector(selectAccount);
  const syncItem = useSyncItem();
  const planLabel = usePlanLabel(account);
  return [
    {to: '/sync', ...syncItem},
    {to: '/pro', icon: Crown, label: planLabel},
    {
      to: '/profile',
      icon: Settings,
      label: account.business_name || t('web.navigation.profile'),
    },
  ];
}
