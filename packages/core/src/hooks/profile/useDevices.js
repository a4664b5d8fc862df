import {getLocalDate} from '@smetka/domain/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {listSessions, revokeSession} from '../../services/accountService.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useServerData} from '../useServerData.js';

/** The account's signed-in devices. `devices` is undefined until they load. */
export function useDevices() {
  const {t} = useTranslation();
  const {formatDate, formatTimestamp} = useFormat();
  const {confirmAction, showMessage} = useFeedback();
  const callService = useCallService();
  const {data, errorCode, reloadData} = useServerData(listSessions);
  const [revokedIds, setRevokedIds] = useState([]);

  const [revokeDevice] = useAsyncAction(async ({id, name}) => {
    const isConfirmed = await confirmAction({
      title: t('account.devices.revokeTitle', {name}),
      message: t('account.devices.revokeMessage'),
      confirmLabel: t('account.devices.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await callService(revokeSession, id).catch(error => {
      // The device can have signed out since the list loaded.
      if (error.code !== 'record_not_found') {
        throw error;
      }
    });
    setRevokedIds(ids => [...ids, id]);
    showMessage({text: t('account.devices.revoked')});
  });

  const describeSession = session => ({
    id: session.id,
    name: session.device_name || t('account.devices.unnamed'),
    isBrowser: session.platform === 'web',
    isCurrent: session.is_current,
    activity: session.is_current
      ? t('account.devices.current')
      : t('account.devices.activity', {
          activeDate: formatTimestamp(session.last_used_at),
          signInDate: formatDate(getLocalDate(session.created_at)),
        }),
  });

  return {
    devices: data?.sessions
      .filter(({id}) => !revokedIds.includes(id))
      .map(describeSession),
    errorCode,
    reloadData,
    revokeDevice,
  };
}
