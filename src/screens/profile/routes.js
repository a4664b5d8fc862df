import PlanScreen from '~screens/plan/PlanScreen';
import SyncScreen from '~screens/sync/SyncScreen';
import AccountDeletionSheet from './AccountDeletionSheet';
import DevicesScreen from './DevicesScreen';
import ProfileScreen from './ProfileScreen';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

export default {
  screens: {
    Devices: DevicesScreen,
    Plan: PlanScreen,
    Profile: ProfileScreen,
    RecentlyDeleted: RecentlyDeletedScreen,
    Sync: SyncScreen,
  },
  sheets: {AccountDeletion: AccountDeletionSheet},
};
