import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/common/OfflineBanner.js';
import { useWindowLayout } from '../design/useWindowLayout.js';
import { TAB_ROUTES } from './routes.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

/** The tabs are a bottom bar, or a side rail on a phone in landscape. */
export function TabNavigator() {
  const { isShortLandscape: isRail } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => (
          <>
            {!isRail && <OfflineBanner />}
            <TabBar {...props} isRail={isRail} />
          </>
        )}
        screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      >
        {TAB_ROUTES.map((route) => (
          <Tabs.Screen key={route.name} {...route} />
        ))}
      </Tabs.Navigator>
      {isRail && (
        <View style={{ paddingBottom: insets.bottom }}>
          <OfflineBanner />
        </View>
      )}
    </>
  );
}
