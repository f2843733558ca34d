import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useReducedMotion } from '../design/useReducedMotion.js';
import { useTheme } from '../design/useTheme.js';
import { useSettingsSaveWarning } from '../hooks/useSettingsSaveWarning.js';
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { STACK_ROUTES } from './routes.js';
import { TabNavigator } from './TabNavigator.js';
import { useDeepLinks } from './useDeepLinks.js';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isOnboardingComplete = useSelector((state) => state.settings.isOnboardingComplete);
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  useDeepLinks(navigationRef);
  useSettingsSaveWarning();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack.Navigator
        initialRouteName={isOnboardingComplete ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          getId={({ params }) => String(params?.stepIndex)}
        />
        {STACK_ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
