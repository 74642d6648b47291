import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ADVICE_ROUTES } from './routes/adviceRoutes';
import { COMMUNITY_ROUTES } from './routes/communityRoutes';
import { FIELD_ROUTES } from './routes/fieldRoutes';
import { IDENTIFY_ROUTES } from './routes/identifyRoutes';
import { JOURNAL_ROUTES } from './routes/journalRoutes';
import { LAND_DATA_ROUTES } from './routes/landDataRoutes';
import { PROFILE_ROUTES } from './routes/profileRoutes';
import { SPECIES_ROUTES } from './routes/speciesRoutes';
import { TabBar, TABS } from './TabBar';
import type { RootStackParamList, TabName, TabRootName } from './types';

const ROUTES = [
  ...ADVICE_ROUTES,
  ...COMMUNITY_ROUTES,
  ...FIELD_ROUTES,
  ...IDENTIFY_ROUTES,
  ...JOURNAL_ROUTES,
  ...LAND_DATA_ROUTES,
  ...PROFILE_ROUTES,
  ...SPECIES_ROUTES,
];
const SCREEN_OPTIONS = { headerShown: false };

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function TabStack({ rootName }: { rootName: TabRootName }) {
  return (
    <Stack.Navigator initialRouteName={rootName} screenOptions={SCREEN_OPTIONS}>
      {ROUTES.filter(route => !route.coversTabBar).map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ rootName }) => (
        <Tab.Screen key={rootName} name={`${rootName}Tab`}>
          {() => <TabStack rootName={rootName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

/**
 * The root stack registers every route, and each tab's stack those that keep the tab bar. So any
 * screen can open any route, and the nearest stack that has the route presents it.
 */
export function MainNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ROUTES.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
