import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { View } from '@/components/ui/styled';
import { searchNotes } from '@/domain/notes/note-search';
import type { Note } from '@/domain/notes/note.types';
import { stampAt } from '@/domain/time/stamp';
import { formatDateOf } from '@/domain/time/time-format';

export function NotebookScreen({
  navigation
}: ScreenProps<'Notebook'>): ReactNode {
  const { offsetAt } = useApp().services.clock;
  const log = useLog();
  const [query, setQuery] = useState('');
  const notes = useMemo(
    () => log.notes().sort((a, b) => b.createdAt - a.createdAt),
    [log]
  );
  const create = (): void => navigation.navigate('NoteEditor');

  if (notes.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={NotebookPen}
          title="No notes yet"
          message="Keep cues, plans and anything else that is not a number."
        >
          <Button label="New note" onPress={create} />
        </EmptyState>
      </Screen>
    );
  }

  const detailOf = ({ createdAt, body }: Note): string =>
    [
      formatDateOf(stampAt(createdAt, offsetAt)),
      body.slice(0, 120).replace(/\s+/g, ' ').trim()
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Screen
      scrolls={false}
      footer={<Button grow icon={Plus} label="New note" onPress={create} />}
    >
      <View className="px-4 py-2">
        <SearchField label="Search notes" value={query} onChange={setQuery} />
      </View>
      <LongList
        filter={query}
        data={searchNotes(notes, query)}
        renderItem={({ item }) => (
          <ListRow
            preview
            title={item.title.trim() || 'Untitled'}
            detail={detailOf(item)}
            onPress={() =>
              navigation.navigate('NoteEditor', { noteId: item.id })
            }
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No note found"
            message="Try fewer words."
          />
        }
      />
    </Screen>
  );
}
