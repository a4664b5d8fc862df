import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import {useAccountExport} from '@smetka/core/hooks/profile/useAccountExport';
import {useProfile} from '@smetka/core/hooks/profile/useProfile';
import {useSignOut} from '@smetka/core/hooks/profile/useSignOut';
import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {useLegalUrls} from '@smetka/core/hooks/useLegalUrls';
import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import {useSyncStatus} from '@smetka/core/hooks/useSyncStatus';
import Building from 'lucide-react-native/icons/building';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileCheck from 'lucide-react-native/icons/file-check';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListCard, ListRow, TextButton} from '~components/Common';
import {Screen, ScreenScroll} from '~components/Layout';
import useTheme from '~theme/useTheme';
import DeviceSettingsCard from './DeviceSettingsCard';
import NotificationBanner from './NotificationBanner';
import PreferencesSheet from './PreferencesSheet';
import ProfileHeader from './ProfileHeader';

const ProfileScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {apiUrl} = useAdapters();
  const {openUrl} = useLinkActions();
  const {privacyUrl, consentUrl} = useLegalUrls();
  const {industryName, priceListSummary} = useProfile();
  const plan = usePlanStatus();
  const syncStatus = useSyncStatus();
  const accountExport = useAccountExport();
  const [requestSignOut, isSigningOut] = useSignOut();
  const [isPreferencesOpen, setIsPreferencesOpen] = useState(false);

  const getRouteProps = routeName => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName),
  });
  const getLinkProps = url => ({
    role: 'link',
    trailing: <ExternalLink size={18} color={colors.secondaryText} />,
    onPress: () => openUrl(url),
  });
  const spinner = <ActivityIndicator color={colors.secondaryText} />;

  return (
    <Screen>
      <ProfileHeader />
      <ScreenScroll>
        <NotificationBanner />
        <ListCard>
          <ListRow
            icon={Building}
            title={t('account.businessDetails')}
            {...getRouteProps('BusinessDetails')}
          />
          <ListRow
            icon={PaintRoller}
            title={t('account.industry')}
            detail={industryName}
            {...getRouteProps('Industry')}
          />
          <ListRow
            icon={List}
            title={t('priceList.title')}
            detail={priceListSummary}
            {...getRouteProps('PriceList')}
          />
          <ListRow
            icon={ListChecks}
            title={t('tasks.templates.title')}
            {...getRouteProps('TaskTemplates')}
          />
        </ListCard>
        <DeviceSettingsCard />
        <ListCard>
          <ListRow
            icon={Crown}
            title={t('plan.title')}
            {...(plan.isPro
              ? {detail: plan.label}
              : {subtitle: plan.usageSummary})}
            {...getRouteProps('Plan')}
          />
          <ListRow
            icon={Monitor}
            title={t('account.webVersion')}
            {...getLinkProps(`${apiUrl}/app/`)}
          />
          <ListRow
            icon={SunMoon}
            title={t('account.preferences.title')}
            hasChevron
            onPress={() => setIsPreferencesOpen(true)}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={RefreshCw}
            title={t('sync.title')}
            subtitle={syncStatus.text}
            subtitleColor={syncStatus.tone}
            {...getRouteProps('Sync')}
          />
          <ListRow
            icon={Trash}
            title={t('account.deleted.title')}
            {...getRouteProps('RecentlyDeleted')}
          />
          <ListRow
            icon={MonitorSmartphone}
            title={t('account.devices.title')}
            {...getRouteProps('Devices')}
          />
          <ListRow
            icon={Download}
            title={t('account.export.title')}
            subtitle={accountExport.hint}
            trailing={accountExport.isExporting && spinner}
            onPress={accountExport.exportAccount}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={ShieldCheck}
            title={t('account.privacy')}
            {...getLinkProps(privacyUrl)}
          />
          <ListRow
            icon={FileCheck}
            title={t('account.consent')}
            {...getLinkProps(consentUrl)}
          />
          <ListRow
            icon={LogOut}
            title={t('account.signOut.action')}
            titleColor="danger"
            trailing={isSigningOut && spinner}
            onPress={requestSignOut}
          />
        </ListCard>
        <TextButton
          variant="chip"
          color="secondaryText"
          label={t('account.deletion.action')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ScreenScroll>
      {isPreferencesOpen && (
        <PreferencesSheet onClose={() => setIsPreferencesOpen(false)} />
      )}
    </Screen>
  );
};

export default ProfileScreen;
