import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '../hooks/useTheme';
import EditSessionScreen from './edit-session';
import NewSessionScreen from './new-session';
import PhotoViewerScreen from './photo-viewer';
import SessionDetailScreen from './session-detail';
import SettingsScreen from './settings/settings';
import TabNavigator from './tabs/tab-navigator';

const Stack = createNativeStackNavigator();

/** The tabs, and the screens that stack above them. Each screen draws its own header. */
const RootNavigator = () => {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewSession" component={NewSessionScreen} />
        <Stack.Screen name="EditSession" component={EditSessionScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
