import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/components/navigation/routes';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';

const DESTINATIONS = [
  {
    title: 'Library',
    detail: 'Built-in and custom exercises',
    icon: LibraryBig
  },
  { title: 'Templates', detail: 'Workouts to use again', icon: ListChecks },
  { title: 'Notebook', detail: 'Private training notes', icon: NotebookPen },
  { title: 'Settings', detail: 'Units, export and import', icon: Settings }
] as const;

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactNode {
  return (
    <Screen title="More">
      <View>
        {DESTINATIONS.map(row => (
          <ListRow
            key={row.title}
            {...row}
            onPress={() => navigation.navigate(row.title)}
          />
        ))}
      </View>
    </Screen>
  );
}
