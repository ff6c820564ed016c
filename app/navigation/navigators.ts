import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { LearnerTabParamList, ParentStackParamList, RootStackParamList } from './routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
export const ParentStack = createNativeStackNavigator<ParentStackParamList>();
export const LearnerTabs = createBottomTabNavigator<LearnerTabParamList>();

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: 'fade_from_bottom',
  animationDuration: 280,
};
