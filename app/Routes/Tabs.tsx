import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurTarget } from '@Components/Blur';
import { Account } from '@Screens/Account/Account';
import { Day } from '@Screens/Day/Day';
import { Week } from '@Screens/Week/Week';
import { Wheel } from '@Screens/Wheel/Wheel';
import type { TabRoutes } from '@Types/navigation';
import { TAB_SCENES } from './Components/Scene';
import { TabBar } from './Components/TabBar';
import { useEditorRoute } from './hooks/useEditorRoute';
import { useReopenDrafts } from './hooks/useReopenDrafts';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = ({ state, navigation }: BottomTabBarProps) => (
  <TabBar state={state} navigation={navigation} />
);

export function Tabs() {
  useEditorRoute();
  useReopenDrafts();
  return (
    <BlurTarget>
      <Tab.Navigator screenOptions={{ headerShown: false }} {...TAB_SCENES} tabBar={tabBar}>
        <Tab.Screen name="Day" component={Day} />
        <Tab.Screen name="Week" getComponent={() => Week} />
        <Tab.Screen name="Wheel" getComponent={() => Wheel} />
        <Tab.Screen name="Account" getComponent={() => Account} />
      </Tab.Navigator>
    </BlurTarget>
  );
}
