import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { cx } from 'class-variance-authority';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '@/components/hooks/use-app';
import type { TabRoutes } from '@/components/navigation/routes';
import { Icon } from '@/components/ui/icon';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { entriesOf } from '@/lib/collections';
import { usePalette } from '@/theme/theme-scope';
import { Stack, STACK_OPTIONS, stackScreens } from './screens';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = entriesOf({
  Today: Dumbbell,
  History: Clock,
  Progress: ChartLine,
  Body: PersonStanding,
  More: Ellipsis
}).map(([name, glyph]) => ({
  name,
  glyph,
  TabStack: (): ReactNode => (
    <Stack.Navigator initialRouteName={name} screenOptions={STACK_OPTIONS}>
      {stackScreens(name)}
    </Stack.Navigator>
  )
}));

function InProgressDot(): ReactNode {
  const app = useApp();
  const lifting = useStore(app.draftStore, ({ draft }) => draft !== null);
  const running = useStore(app.recorderStore, ({ run }) => run !== null);
  return (
    (lifting || running) && (
      <View className="absolute top-0 right-2 h-2 w-2 rounded-full bg-fill" />
    )
  );
}

export function TabNavigator(): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: 64 + bottom,
          paddingTop: 4,
          backgroundColor: palette.card,
          elevation: 0
        }
      }}
    >
      {TABS.map(({ name, glyph, TabStack }) => (
        <Tabs.Screen
          key={name}
          name={`${name}Tab`}
          component={TabStack}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <View
                className={cx(
                  'h-7 w-13 items-center justify-center rounded-full',
                  focused ? 'bg-tint' : 'bg-card'
                )}
              >
                <Icon glyph={glyph} tone={focused ? 'accent' : 'quiet'} />
                {name === 'Today' && <InProgressDot />}
              </View>
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                compact
                variant="caption"
                tone={focused ? 'accent' : 'quiet'}
                className="mt-1"
              >
                {name}
              </Text>
            )
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
