import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProblemInput } from '@/hooks/use-problems';
import type { Video } from '@/lib/api/lesson-types';
import type { LegalDocumentName } from '@/lib/legal-documents';

export type LearnerTabParamList = {
  Ask: undefined;
  Path: undefined;
  History: undefined;
  Settings: undefined;
};

/** The screens behind the parent password. */
export type ParentStackParamList = {
  Dashboard: undefined;
  AddProfile: undefined;
  SetupNote: { profileId: string };
  EditProfile: { profileId: string };
  ResetPin: { profileId: string };
  SessionReview: { sessionId: string };
  Account: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Paywall: undefined;
  Support: undefined;
  Legal: { document: LegalDocumentName };
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Legal: { document: LegalDocumentName };
  Support: undefined;

  ProfilePicker: undefined;
  PinPad: { profileId: string };
  Parent: NavigatorScreenParams<ParentStackParamList>;

  Learner: NavigatorScreenParams<LearnerTabParamList>;
  Photo: { uri: string };
  ProblemSelect: { photoId: string };
  EditProblem: ProblemInput;
  Whiteboard: { sessionId: string; encouragement?: string };
  Summary: { sessionId: string };
  Practice: { topicId: string };
  SessionReview: { sessionId: string };
  TopicBrowser: undefined;
  VideoPlayer: { video: Video };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type ParentScreenProps<Name extends keyof ParentStackParamList> = NativeStackScreenProps<
  ParentStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof LearnerTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<LearnerTabParamList, Name>,
  RootScreenProps<'Learner'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's interface
    interface RootParamList extends RootStackParamList {}
  }
}
