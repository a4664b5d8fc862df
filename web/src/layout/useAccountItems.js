import {useFormat} from '@smetka/core/hooks/useFormat';
import {useSyncStatus} from '@smetka/core/hooks/useSyncStatus';
import {selectIsPro} from '@smetka/core/redux/selectors/planSelectors';
import {selectAccount} from '@smetka/core/redux/selectors/recordSelectors';
import {Crown, Settings} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SYNC_ICONS_BY_KIND} from './syncIcons';

function usePlanLabel({pro_until: proUntil}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const isPro = useSelector(selectIsPro);
  if (!isPro) {
    return t('web.plan.free');
  }
  return proUntil
    ? t('plan.proUntil', {date: formatDate(proUntil, 'numeric')})
    : t('billing.title');
}

/** Returns the sidebar's entries for sync status, plan and profile. */
export function useAccountItems() {
  const {t} = useTranslation();
  const account = useSelector(selectAccount);
  const {kind, text} = useSyncStatus();
  const planLabel = usePlanLabel(account);
  return [
    {
      to: '/sync',
      icon: SYNC_ICONS_BY_KIND[kind],
      label: kind === 'offline' ? t('errors.network_unavailable') : text,
      isHighlighted: kind === 'failed',
    },
    {to: '/pro', icon: Crown, label: planLabel},
    {
      to: '/profile',
      icon: Settings,
      label: account.business_name || t('account.title'),
    },
  ];
}
