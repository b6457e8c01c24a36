import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import LanguageBoundary from '../components/common/LanguageBoundary';
import { useTheme } from '../hooks/useTheme';
import CatchViewerScreen from './catch-viewer';
import CatchesScreen from './catches';
import EditSessionScreen from './edit-session';
import ImportScreen from './import/import';
import RejectedRowsScreen from './import/rejected-rows';
import NewSessionScreen from './new-session';
import PastSessionScreen from './past-session';
import SessionDetailScreen from './session-detail';
import NamesScreen from './settings/names';
import SettingsScreen from './settings/settings';
import AllSpeciesScreen from './stats/all-species';
import AllTacticsScreen from './stats/all-tactics';
import TabNavigator from './tabs/tab-navigator';

const Stack = createNativeStackNavigator();

const renderLanguageBoundary = ({ children }) => <LanguageBoundary>{children}</LanguageBoundary>;

/** The tabs, and the screens that stack above them. Each screen draws its own header. */
const RootNavigator = () => {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderLanguageBoundary}>
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="AllSpecies" component={AllSpeciesScreen} />
          <Stack.Screen name="AllTactics" component={AllTacticsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="RejectedRows" component={RejectedRowsScreen} />
        </Stack.Group>
        {/* These hold input in component state, which a LanguageBoundary would discard. */}
        <Stack.Screen name="NewSession" component={NewSessionScreen} />
        <Stack.Screen name="PastSession" component={PastSessionScreen} />
        <Stack.Screen name="EditSession" component={EditSessionScreen} />
        <Stack.Screen name="Names" component={NamesScreen} />
        <Stack.Screen name="Catches" component={CatchesScreen} />
        <Stack.Screen
          name="CatchViewer"
          component={CatchViewerScreen}
          // The iOS back gesture would take the swipe to the previous catch.
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
