import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Rss from 'lucide-react-native/icons/rss';
import UserRound from 'lucide-react-native/icons/user-round';
import Videotape from 'lucide-react-native/icons/videotape';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParams } from '../../utils/routes';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { OwnProfileScreen } from '../screens/profile/ProfileScreen';
import { ShelfScreen } from '../screens/shelf/ShelfScreen';
import { FONTS, useColors } from '../ui/theme';
import { screenBoundary } from './boundaries';

const Tab = createBottomTabNavigator<TabParams>();

const tab = (title: string, Icon: LucideIcon): BottomTabNavigationOptions => ({
  title,
  tabBarLabel: title,
  tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
});

export function Tabs(): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={screenBoundary}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: 58 + bottom },
        tabBarLabelStyle: { fontFamily: FONTS.strong, fontWeight: 'normal', fontSize: 12 },
      }}
    >
      <Tab.Screen name="Shelf" component={ShelfScreen} options={tab('Shelf', Videotape)} />
      <Tab.Screen name="Feed" component={FeedScreen} options={tab('Feed', Rss)} />
      <Tab.Screen name="Me" component={OwnProfileScreen} options={tab('Profile', UserRound)} />
    </Tab.Navigator>
  );
}
