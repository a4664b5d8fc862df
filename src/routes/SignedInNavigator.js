import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useFeedback} from '@smetka/core/hooks/useFeedback';
import {selectAccount} from '@smetka/core/redux/selectors/recordSelectors';
import {useSelector} from 'react-redux';
import useDeviceIntegrations from '~hooks/useDeviceIntegrations';
import IndustryScreen from '~screens/onboarding/IndustryScreen';
import TabNavigator from './TabNavigator';
import {SCREENS_BY_NAME, SHEETS_BY_NAME} from './featureRoutes';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};

const Stack = createNativeStackNavigator();

const renderRoutes = (componentsByName, listeners) =>
  Object.entries(componentsByName).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      listeners={listeners}
    />
  ));

const SignedInNavigator = () => {
  const hasIndustry = useSelector(state =>
    Boolean(selectAccount(state)?.industry),
  );
  const {hideMessage} = useFeedback();
  useDeviceIntegrations();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {hasIndustry ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Industry" component={IndustryScreen} />
          {renderRoutes(SCREENS_BY_NAME)}
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            {/* An earlier message would cover the sheet's fields with its own action. */}
            {renderRoutes(SHEETS_BY_NAME, {focus: hideMessage})}
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="FirstIndustry" component={IndustryScreen} />
      )}
    </Stack.Navigator>
  );
};

export default SignedInNavigator;
