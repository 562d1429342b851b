import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { ExercisePicker } from '@/components/exercises/exercise-picker';
import { LimitedTextField } from '@/components/forms/limited-text-field';
import { useFormExit } from '@/components/forms/use-form-exit';
import { useApp } from '@/components/hooks/use-app';
import type { ScreenProps } from '@/components/navigation/routes';
import { ScreenHeader } from '@/components/navigation/screen-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ReorderList } from '@/components/ui/reorder-list';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';
import { MAX_LENGTH } from '@/domain/limits';
import { saveChange } from '@/state/saving';
import { showToast } from '@/state/toast.actions';
import { TemplateItemCard } from '../components/template-item-card';
import { useTemplateForm } from '../hooks/use-template-form';

export function TemplateEditorScreen({
  route: { params }
}: ScreenProps<'TemplateEditor'>): ReactNode {
  const app = useApp();
  const form = useTemplateForm(params);
  const { submitted, submit } = useFormExit(form.changed);
  const [picking, setPicking] = useState(false);
  const { name, items } = form.template;

  function save(): boolean {
    const template = form.toTemplate();
    if (!template || !saveChange(app, { save: { templates: [template] } }))
      return false;
    // A workout's screen, which it returns to, shows no templates.
    if (params?.workout) showToast(app, { message: 'Template saved' });
    return true;
  }

  return (
    <Screen
      scrolls={false}
      footer={
        <>
          <Button
            grow
            label="Add exercise"
            variant="secondary"
            onPress={() => setPicking(true)}
          />
          <Button grow label="Save" onPress={() => submit(save)} />
        </>
      }
    >
      <ScreenHeader title={params?.templateId && 'Edit template'} />
      <ReorderList
        data={items.map(({ id }) => id)}
        onReorder={({ from, to }) => form.move(from, to)}
        renderItem={({ index }) => (
          <TemplateItemCard form={form} index={index} submitted={submitted} />
        )}
        ListHeaderComponent={
          <View className="pt-2 pb-4">
            <LimitedTextField
              label="Name"
              placeholder="Push day"
              limit={MAX_LENGTH.name}
              value={name}
              onChange={form.setName}
              error={submitted && !name.trim() ? 'Enter a name' : undefined}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title="No exercises yet"
            message="Add them in the order that you do them."
          />
        }
      />
      <ExercisePicker
        open={picking}
        onPick={({ id }) => form.add(id)}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
