import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { TabBar } from './tab-bar';

// On the web this takes the hidden tabs out of the page, and so out of the keyboard's reach.
enableScreens();

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
