import type { ReactElement } from 'react';

import { LegalDocumentScreen } from '@/app/auth/legal-document-screen';
import { AccountScreen } from '@/app/parent/account-screen';
import { ChangeEmailScreen } from '@/app/parent/change-email-screen';
import { ChangePasswordScreen } from '@/app/parent/change-password-screen';
import { DashboardScreen } from '@/app/parent/dashboard-screen';
import { DeleteAccountScreen } from '@/app/parent/delete-account-screen';
import { ParentGate } from '@/app/parent/parent-gate';
import { SubscriptionScreen } from '@/app/paywall/subscription-screen';
import { AddProfileScreen } from '@/app/profiles/add-profile-screen';
import { EditProfileScreen } from '@/app/profiles/edit-profile-screen';
import { ResetPinScreen } from '@/app/profiles/reset-pin-screen';
import { SetupNoteScreen } from '@/app/profiles/setup-note-screen';
import { SupportScreen } from '@/app/support/support-screen';
import { SessionReviewScreen } from '@/app/whiteboard/session-review-screen';

import { ParentStack, STACK_SCREEN_OPTIONS } from './navigators';
import type { RootScreenProps } from './routes';

export function ParentNavigator({ navigation }: RootScreenProps<'Parent'>): ReactElement {
  return (
    <ParentGate
      onLeave={navigation.goBack}
      onForgotPassword={() => navigation.replace('ForgotPassword', { email: '' })}
    >
      <ParentStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <ParentStack.Screen name="Dashboard" component={DashboardScreen} />
        <ParentStack.Screen name="AddProfile" component={AddProfileScreen} />
        <ParentStack.Screen name="SetupNote" component={SetupNoteScreen} />
        <ParentStack.Screen name="EditProfile" component={EditProfileScreen} />
        <ParentStack.Screen name="ResetPin" component={ResetPinScreen} />
        <ParentStack.Screen name="SessionReview" component={SessionReviewScreen} />
        <ParentStack.Screen name="Account" component={AccountScreen} />
        <ParentStack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <ParentStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <ParentStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <ParentStack.Screen name="Paywall" component={SubscriptionScreen} />
        <ParentStack.Screen name="Support" component={SupportScreen} />
        <ParentStack.Screen name="Legal" component={LegalDocumentScreen} />
      </ParentStack.Navigator>
    </ParentGate>
  );
}
