import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditProblemScreen } from '@/app/ask/edit-problem-screen';
import { PhotoScreen } from '@/app/ask/photo-screen';
import { ProblemSelectScreen } from '@/app/ask/problem-select-screen';
import { ForgotPasswordScreen } from '@/app/auth/forgot-password-screen';
import { LegalDocumentScreen } from '@/app/auth/legal-document-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';
import { TopicBrowserScreen } from '@/app/path/topic-browser-screen';
import { TopicPracticeScreen } from '@/app/practice/topic-practice-screen';
import { LearnerGate } from '@/app/profiles/learner-gate';
import { PinPadScreen } from '@/app/profiles/pin-pad-screen';
import { ProfilePickerScreen } from '@/app/profiles/profile-picker-screen';
import { SummaryScreen } from '@/app/summary/summary-screen';
import { SupportScreen } from '@/app/support/support-screen';
import { VideoPlayerScreen } from '@/app/video/video-player-screen';
import { SessionReviewScreen } from '@/app/whiteboard/session-review-screen';
import { WhiteboardScreen } from '@/app/whiteboard/whiteboard-screen';
import { useTheme } from '@/hooks/use-theme';
import { useAuthStore } from '@/lib/auth-store';

import { LearnerTabNavigator } from './learner-tab-navigator';
import { RootStack, STACK_SCREEN_OPTIONS } from './navigators';
import { ParentNavigator } from './parent-navigator';
import { renderStackSafetyLayout } from './safety-layouts';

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
              <RootStack.Screen
                name="TopicBrowser"
                component={TopicBrowserScreen}
                layout={renderStackSafetyLayout}
              />
              <RootStack.Screen
                name="VideoPlayer"
                component={VideoPlayerScreen}
                layout={renderStackSafetyLayout}
              />
              <RootStack.Screen name="Photo" component={PhotoScreen} />
              <RootStack.Screen name="EditProblem" component={EditProblemScreen} />
              <RootStack.Screen name="Summary" component={SummaryScreen} />
              <RootStack.Screen name="Practice" component={TopicPracticeScreen} />
              {/* These screens pan and swipe, which the iOS swipe-back gesture would intercept. */}
              <RootStack.Group screenOptions={{ gestureEnabled: false }}>
                <RootStack.Screen name="ProblemSelect" component={ProblemSelectScreen} />
                <RootStack.Screen name="Whiteboard" component={WhiteboardScreen} />
                <RootStack.Screen
                  name="SessionReview"
                  component={SessionReviewScreen}
                  layout={renderStackSafetyLayout}
                />
              </RootStack.Group>
            </>
          )}
          {isSignedIn && <RootStack.Screen name="Parent" component={ParentNavigator} />}
          <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <RootStack.Screen name="Legal" component={LegalDocumentScreen} />
          <RootStack.Screen name="Support" component={SupportScreen} />
        </RootStack.Navigator>
      </LearnerGate>
    </NavigationContainer>
  );
}
