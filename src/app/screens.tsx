import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions
} from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import type { FeatureScreens, Routes } from '@/components/navigation/routes';
import { useNavigator } from '@/components/navigation/use-navigator';
import { IconButton } from '@/components/ui/icon-button';
import { View } from '@/components/ui/styled';
import { bodyScreens } from '@/features/body/body.screens';
import { historyImportScreens } from '@/features/history-import/history-import.screens';
import { historyScreens } from '@/features/history/history.screens';
import { libraryScreens } from '@/features/library/library.screens';
import { moreScreens } from '@/features/more/more.screens';
import { notebookScreens } from '@/features/notebook/notebook.screens';
import { progressScreens } from '@/features/progress/progress.screens';
import { runScreens } from '@/features/runs/runs.screens';
import { settingsScreens } from '@/features/settings/settings.screens';
import { templateScreens } from '@/features/templates/templates.screens';
import { todayScreens } from '@/features/today/today.screens';
import { workoutScreens } from '@/features/workouts/workouts.screens';
import { entriesOf } from '@/lib/collections';
import { FACES } from '@/theme/typography';

export const SCREENS: FeatureScreens = {
  ...todayScreens,
  ...historyScreens,
  ...progressScreens,
  ...bodyScreens,
  ...moreScreens,
  ...workoutScreens,
  ...runScreens,
  ...libraryScreens,
  ...templateScreens,
  ...notebookScreens,
  ...settingsScreens,
  ...historyImportScreens
};

export const Stack = createNativeStackNavigator<Routes>();

function BackButton(): ReactNode {
  return (
    <View className="pl-1">
      <IconButton
        label="Back"
        icon={ArrowLeft}
        onPress={useNavigator().goBack}
      />
    </View>
  );
}

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // A phone has its own back button. The browser's would fetch an image.
  headerLeft: Platform.OS === 'web' ? () => <BackButton /> : undefined,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // The back button's menu would leave a form without asking.
  headerBackButtonMenuEnabled: false,
  headerTitleStyle: { fontFamily: FACES.semibold, fontSize: 19 }
};

/** The screens of a tab's stack, or without a tab, those above the tab bar. */
export function stackScreens(tab?: keyof Routes): ReactNode {
  return entriesOf<keyof Routes, Required<FeatureScreens>[keyof Routes]>(
    SCREENS
  )
    .filter(
      ([name, { placement }]) =>
        placement === 'page' || (tab ? name === tab : placement === 'task')
    )
    .map(([name, { component, title, placement }]) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
        options={{ title, headerShown: placement !== 'tab' }}
      />
    ));
}
