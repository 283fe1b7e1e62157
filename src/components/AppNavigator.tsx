import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useEffect, useState, type ReactElement } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from '../helpers/animation/reducedMotion';
import { useServices } from '../helpers/app/appContext';
import { useTheme } from '../styles/theme';
import { durationsMs } from '../styles/tokens';
import type { RouteParams } from '../types/navigation';
import { AnalyzingScreen } from './analyzing/AnalyzingScreen';
import { CalendarScreen } from './calendar/CalendarScreen';
import { CaptureScreen } from './capture/CaptureScreen';
import { ChecklistScreen } from './checklist/ChecklistScreen';
import { EntryEditorScreen } from './checklist/EntryEditorScreen';
import { SignDetailScreen } from './checklist/SignDetailScreen';
import { DoubleTapGuard } from './common/DoubleTapGuard';
import { GuidanceScreen } from './guidance/GuidanceScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { HomeScreen } from './home/HomeScreen';
import { PaywallScreen } from './paywall/PaywallScreen';
import { ResultScreen } from './result/ResultScreen';
import { SavedResultScreen } from './result/SavedResultScreen';
import { ScaleScreen } from './scale/ScaleScreen';
import { CreditsScreen } from './settings/CreditsScreen';
import { LicenseScreen } from './settings/LicenseScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createStackNavigator<RouteParams>();

const TRANSITION = {
  animation: 'timing',
  config: { duration: durationsMs.navigation, easing: Easing.out(Easing.cubic) },
} as const;

/** For steps where an accidental edge swipe would lose a photo or a result. */
const FADE_WITHOUT_GESTURE: StackNavigationOptions = { animation: 'fade', gestureEnabled: false };

export type NavigationStateListener = (state: NavigationState | undefined) => void;

type Props = { onStateChange?: NavigationStateListener };

export function AppNavigator({ onStateChange }: Props): ReactElement {
  const { notifications, splash } = useServices();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    void splash.hide();
    return notifications.subscribeToPress(() => navigationRef.navigate('Calendar'));
  }, [isReady, navigationRef, notifications, splash]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={() => setIsReady(true)}
      onStateChange={onStateChange}
    >
      <Stack.Navigator
        layout={({ children, state }) => (
          <>
            {children}
            <DoubleTapGuard key={state.routes[state.index]?.key} />
          </>
        )}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'fade' : 'slide_from_right',
          transitionSpec: { open: TRANSITION, close: TRANSITION },
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Scale" component={ScaleScreen} />
        <Stack.Group screenOptions={FADE_WITHOUT_GESTURE}>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
        <Stack.Screen name="Checklist" component={ChecklistScreen} />
        <Stack.Screen name="SignDetail" component={SignDetailScreen} />
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="SavedResult" component={SavedResultScreen} />
        <Stack.Screen name="Guidance" component={GuidanceScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
