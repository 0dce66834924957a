import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { PasswordResetScreen } from '../screens/Auth/PasswordResetScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import { CaptureScreen } from '../screens/Capture/CaptureScreen';
import { FocusScreen } from '../screens/Focus/FocusScreen';
import { HabitEditorScreen } from '../screens/Habits/HabitEditorScreen';
import { HabitScreen } from '../screens/Habits/HabitScreen';
import { ResearchScreen } from '../screens/Research/ResearchScreen';
import { AiFeaturesScreen } from '../screens/Settings/AiFeaturesScreen';
import { AssistantScreen } from '../screens/Settings/AssistantScreen';
import { FeedScreen } from '../screens/Settings/FeedScreen';
import { NewTaskScreen } from '../screens/TaskEditor/NewTaskScreen';
import { TaskScreen } from '../screens/TaskEditor/TaskScreen';
import { selectIsSignedIn } from '../store/session';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

export function RootStack() {
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="NewTask" component={NewTaskScreen} />
          <Stack.Screen name="Task" component={TaskScreen} getId={({ params }) => params.taskId} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Research" component={ResearchScreen} />
          <Stack.Screen
            name="Focus"
            component={FocusScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Habit" component={HabitScreen} />
          <Stack.Screen name="HabitEditor" component={HabitEditorScreen} />
          <Stack.Screen name="Feed" component={FeedScreen} />
          <Stack.Screen name="Assistant" component={AssistantScreen} />
          <Stack.Screen name="AiFeatures" component={AiFeaturesScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
