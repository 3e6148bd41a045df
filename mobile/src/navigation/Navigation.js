import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { dotted } from '@tallyshed/domain/words';
import { useEffect, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useColors } from '../theme';
import { linking, open, ROUTES, STACKED, TABS } from './routes';
import { loadLaterScreens, RouteScreen } from './RouteScreen';
import { BottomTabs, SideRail } from './TabBar';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const screenOptions = ({ route }) => ({ headerShown: false, title: ROUTES[route.name]?.title });

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
});

// In a browser, a tab that is merely behind another would still take the keyboard's focus.
const InFrontOnly = ({ children }) => (
  <View style={useIsFocused() || Platform.OS !== 'web' ? styles.fill : styles.hidden}>{children}</View>
);

function Tabs() {
  const { wide } = useLayout();
  const tabBar = ({ state, navigation }) =>
    !wide && <BottomTabs current={state.routes[state.index].name} onOpen={navigation.navigate} />;
  return (
    <Tab.Navigator
      screenOptions={screenOptions}
      backBehavior="fullHistory"
      tabBar={tabBar}
      screenLayout={({ children }) => <InFrontOnly>{children}</InFrontOnly>}
    >
      {Object.keys(TABS).map((name) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tab.Navigator>
  );
}

/** On a desktop the rail stays beside every screen, stacked ones too. */
function WithRail({ state, navigation, children }) {
  return (
    <View style={styles.beside}>
      {useLayout().wide && (
        <SideRail
          current={getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Home'}
          onOpen={(name) => open(navigation, name)}
        />
      )}
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const documentTitle = { formatter: (options) => dotted(options?.title, 'Tallyshed') };

export function Navigation() {
  const { ground } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  useEffect(() => {
    // A screen that is opened before this succeeds tries again, and says why if it cannot.
    const timer = setTimeout(() => loadLaterScreens().catch(() => {}), 600);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer linking={linking} documentTitle={documentTitle} theme={theme}>
      <Stack.Navigator screenOptions={screenOptions} layout={(props) => <WithRail {...props} />}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(STACKED).map((name) => (
          <Stack.Screen key={name} name={name} component={RouteScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
