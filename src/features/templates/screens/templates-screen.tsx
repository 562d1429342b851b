import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { NoTemplates, TemplateRow } from '@/components/training/template-row';
import { useStartWorkout } from '@/components/training/use-start-workout';
import { Button } from '@/components/ui/button';
import { Menu } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';
import { planFromTemplate } from '@/domain/lifting/draft';
import type { Template } from '@/domain/templates/template.types';
import { copyOfTemplate, inListOrder } from '@/domain/templates/templates';
import { deleteWithUndo, saveChange } from '@/state/saving';

export function TemplatesScreen({
  navigation
}: ScreenProps<'Templates'>): ReactNode {
  const app = useApp();
  const templates = inListOrder(useLog().templates());
  const start = useStartWorkout();
  const create = (): void => navigation.navigate('TemplateEditor');
  const edit = ({ id }: Template): void =>
    navigation.navigate('TemplateEditor', { templateId: id });

  function duplicate(template: Template): void {
    const { clock, newId } = app.services;
    saveChange(app, {
      save: { templates: [copyOfTemplate(template, clock.now(), newId)] }
    });
  }

  if (templates.length === 0)
    return (
      <Screen>
        <NoTemplates onCreate={create} />
      </Screen>
    );
  return (
    <Screen
      footer={<Button grow icon={Plus} label="New template" onPress={create} />}
    >
      <View>
        {templates.map(template => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => edit(template)}
            trailing={
              <>
                <Button
                  variant="quiet"
                  label="Start"
                  spokenLabel={`Start ${template.name}`}
                  onPress={() => start(planFromTemplate(template))}
                />
                <Menu
                  label={`${template.name} options`}
                  items={[
                    {
                      label: 'Edit',
                      icon: Pencil,
                      onPress: () => edit(template)
                    },
                    {
                      label: 'Duplicate',
                      icon: Copy,
                      onPress: () => duplicate(template)
                    },
                    {
                      label: 'Delete',
                      icon: Trash,
                      danger: true,
                      onPress: () =>
                        deleteWithUndo(app, 'Template deleted', {
                          templates: [template]
                        })
                    }
                  ]}
                />
              </>
            }
          />
        ))}
      </View>
    </Screen>
  );
}
