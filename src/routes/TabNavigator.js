import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import CalendarScreen from '~screens/calendar/CalendarScreen';
import ClientsScreen from '~screens/clients/ClientsScreen';
import FinancesScreen from '~screens/finances/FinancesScreen';
import OrdersScreen from '~screens/orders/OrdersScreen';
import TodayScreen from '~screens/today/TodayScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenOptions={{headerShown: false, freezeOnBlur: true}}>
    <Tab.Screen
      name="Today"
      component={TodayScreen}
      options={{icon: Sun, labelKey: 'common.today'}}
    />
    <Tab.Screen
      name="Orders"
      component={OrdersScreen}
      options={{icon: Briefcase, labelKey: 'common.tabs.orders'}}
    />
    <Tab.Screen
      name="Calendar"
      component={CalendarScreen}
      options={{icon: CalendarDays, labelKey: 'common.tabs.calendar'}}
    />
    <Tab.Screen
      name="Clients"
      component={ClientsScreen}
      options={{icon: Users, labelKey: 'common.tabs.clients'}}
    />
    <Tab.Screen
      name="Finances"
      component={FinancesScreen}
      options={{icon: Wallet, labelKey: 'common.tabs.finances'}}
    />
  </Tab.Navigator>
);

export default TabNavigator;
