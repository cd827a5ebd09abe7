import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import type { StackParamList, TabParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

export const stackOptions: NativeStackNavigationOptions = { headerShown: false };

/** Forms slide up. A native modal presentation would cover the sheets and dialogs in the portal. */
export const formOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

const tabOptions: BottomTabNavigationOptions = { headerShown: false };

export function TabNavigator({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Tab.Navigator
      screenOptions={tabOptions}
      tabBar={(props) => <TabBar {...props} />}
      // The key remounts each tab when the language changes, which reformats its dates and amounts.
      screenLayout={(props) => <Fragment key={i18n.language}>{props.children}</Fragment>}
    >
      {children}
    </Tab.Navigator>
  );
}
