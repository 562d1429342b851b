import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/forms/field';
import { useApp } from '@/components/hooks/use-app';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { deleteAllData } from '@/state/backup.actions';

export function DeleteAll(): ReactNode {
  const app = useApp();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');

  function close(): void {
    setOpen(false);
    setTyped('');
  }

  return (
    <>
      <ListRow
        title="Delete all data"
        titleTone="danger"
        onPress={() => setOpen(true)}
      />
      <Sheet title="Delete all data" open={open} onClose={close}>
        <Text tone="quiet">
          Every workout, run, route, template, measurement, note and setting on
          this phone will be gone for good.
        </Text>
        <TextField
          label="Type DELETE to confirm"
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button
          variant="danger"
          label="Delete everything"
          disabled={typed.trim() !== 'DELETE'}
          onPress={() => {
            close();
            void deleteAllData(app);
          }}
        />
      </Sheet>
    </>
  );
}
