import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { HabitsScreen } from '../screens/Habits/HabitsScreen';
import { PlanScreen } from '../screens/Plan/PlanScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function MainTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Tasks" component={TasksScreen} options={{ icon: ListChecks }} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} options={{ icon: CalendarClock }} />
      <Tab.Screen name="Habits" getComponent={() => HabitsScreen} options={{ icon: Repeat }} />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{ icon: SlidersHorizontal }}
      />
    </Tab.Navigator>
  );
}
