import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { renderWithProviders } from '@/test/render-app';

import { Screen } from './screen';

const Tabs = createBottomTabNavigator();

async function renderTabs() {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  await renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
        <Tabs.Screen name="Hero">
          {() => <Screen hero={{ content: null }}>{null}</Screen>}
        </Tabs.Screen>
        <Tabs.Screen name="Plain">{() => <Screen>{null}</Screen>}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  return { openTab: (name: string) => act(async () => navigationRef.navigate(name)) };
}

function listStatusBarStyles() {
  return screen.UNSAFE_queryAllByType(StatusBar).map(({ props }) => props.style);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the status bar is light over a hero', async () => {
  await renderTabs();

  expect(listStatusBarStyles()).toEqual(['light']);
});

test('a hero that stays mounted releases the status bar when it loses focus', async () => {
  const { openTab } = await renderTabs();

  await openTab('Plain');

  expect(listStatusBarStyles()).toEqual([]);
});

test('the status bar is light again on returning to a hero', async () => {
  const { openTab } = await renderTabs();
  await openTab('Plain');

  await openTab('Hero');

  expect(listStatusBarStyles()).toEqual(['light']);
});
