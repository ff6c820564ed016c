import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/app/auth/forgot-password-screen';
import { LegalScreen } from '@/app/auth/legal-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';
import { LearnerGate } from '@/app/profiles/learner-gate';
import { PinPadScreen } from '@/app/profiles/pin-pad-screen';
import { ProfilePickerScreen } from '@/app/profiles/profile-picker-screen';
import { SupportScreen } from '@/app/support/support-screen';
import { useTheme } from '@/hooks/use-theme';
import { useAuthStore } from '@/lib/auth-store';

import { LearnerTabNavigator } from './learner-tab-navigator';
import { renderLearningScreens } from './learning-screens';
import { renderLessonScreens } from './lesson-screens';
import { RootStack, STACK_SCREEN_OPTIONS } from './navigators';
import { ParentNavigator } from './parent-navigator';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isSignedIn = useAuthStore((state) => state.tokens.account !== null);
  const isProfileOpen = useAuthStore((state) => state.openProfile !== null);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <LearnerGate>
        <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
          {!isSignedIn && <RootStack.Screen name="SignIn" component={SignInScreen} />}
          {isSignedIn && !isProfileOpen && (
            <>
              <RootStack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
              <RootStack.Screen name="PinPad" component={PinPadScreen} />
            </>
          )}
          {isProfileOpen && (
            <>
              <RootStack.Screen name="Learner" component={LearnerTabNavigator} />
              {renderLessonScreens()}
              {renderLearningScreens()}
            </>
          )}
          {isSignedIn && <RootStack.Screen name="Parent" component={ParentNavigator} />}
          <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <RootStack.Screen name="Legal" component={LegalScreen} />
          <RootStack.Screen name="Support" component={SupportScreen} />
        </RootStack.Navigator>
      </LearnerGate>
    </NavigationContainer>
  );
}
