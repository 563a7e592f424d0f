import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBarCover } from '../hooks/useBottomClearance';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { space } from '../theme';
import { FloatingTabBar, TAB_BAR_HEIGHT } from './FloatingTabBar';
import { tabs } from './routes';

const Tabs = createBottomTabNavigator();

export function MemberTabs() {
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardOpen();
  const bottom = Math.max(insets.bottom, space.large);

  return (
    <TabBarCover value={isKeyboardOpen ? 0 : bottom + TAB_BAR_HEIGHT}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isKeyboardOpen && <FloatingTabBar {...props} bottom={bottom} />}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </TabBarCover>
  );
}
