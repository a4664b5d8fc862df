import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {selectAccount} from '@smetka/core/redux/selectors/recordSelectors';
import {useSelector} from 'react-redux';
import useDeviceIntegrations from '~hooks/useDeviceIntegrations';
import IndustryScreen from '~screens/onboarding/IndustryScreen';
import calendarRoutes from '~screens/calendar/routes';
import clientsRoutes from '~screens/clients/routes';
import documentsRoutes from '~screens/documents/routes';
import estimateRoutes from '~screens/estimate/routes';
import financesRoutes from '~screens/finances/routes';
import ordersRoutes from '~screens/orders/routes';
import photosRoutes from '~screens/photos/routes';
import priceListRoutes from '~screens/priceList/routes';
import profileRoutes from '~screens/profile/routes';
import tasksRoutes from '~screens/tasks/routes';
import todayRoutes from '~screens/today/routes';
import TabNavigator from './TabNavigator';

/** Each feature lists its full `screens` and its `sheets` by route name. */
const FEATURE_ROUTES = [
  calendarRoutes,
  clientsRoutes,
  documentsRoutes,
  estimateRoutes,
  financesRoutes,
  ordersRoutes,
  photosRoutes,
  priceListRoutes,
  profileRoutes,
  tasksRoutes,
  todayRoutes,
];

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};

const Stack = createNativeStackNavigator();

const renderRoutes = kind =>
  FEATURE_ROUTES.flatMap(routes => Object.entries(routes[kind] ?? {})).map(
    ([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ),
  );

const SignedInNavigator = () => {
  const hasIndustry = useSelector(state =>
    Boolean(selectAccount(state)?.industry),
  );
  useDeviceIntegrations();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {hasIndustry ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Industry" component={IndustryScreen} />
          {renderRoutes('screens')}
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            {renderRoutes('sheets')}
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="FirstIndustry" component={IndustryScreen} />
      )}
    </Stack.Navigator>
  );
};

export default SignedInNavigator;
