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

/** With Metro's inline requires, getComponent defers a screen's modules until it first opens. */
export function RootStack() {
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="NewTask" getComponent={() => NewTaskScreen} />
          <Stack.Screen
            name="Task"
            getComponent={() => TaskScreen}
            getId={({ params }) => params.taskId}
          />
          <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
          <Stack.Screen name="Research" getComponent={() => ResearchScreen} />
          <Stack.Screen
            name="Focus"
            getComponent={() => FocusScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="Habit" getComponent={() => HabitScreen} />
          <Stack.Screen name="HabitEditor" getComponent={() => HabitEditorScreen} />
          <Stack.Screen name="Feed" getComponent={() => FeedScreen} />
          <Stack.Screen name="Assistant" getComponent={() => AssistantScreen} />
          <Stack.Screen name="AiFeatures" getComponent={() => AiFeaturesScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
          <Stack.Screen name="PasswordReset" getComponent={() => PasswordResetScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
