import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LanguageBoundary from '../../components/common/LanguageBoundary';
import { useReminderResponses } from '../../hooks/useReminderResponses';
import { openSessionTab } from '../navigation';
import HistoryScreen from './history';
import SessionScreen from './session';
import StatsScreen from './stats';
import TabBar from './tab-bar';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

// A boundary around the navigator itself would reset the selected tab.
const renderLayout = ({ children }) => <LanguageBoundary>{children}</LanguageBoundary>;

/** The three tabs. It stays mounted, so it also receives the taps on reminders. */
const TabNavigator = ({ navigation }) => {
  useReminderResponses(() => openSessionTab(navigation));

  return (
    <Tab.Navigator
      layout={renderLayout}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Session" component={SessionScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
};

export default TabNavigator;
