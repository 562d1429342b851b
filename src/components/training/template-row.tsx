import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import type { Template } from '@/domain/templates/template.types';
import { exerciseNames } from '@/state/naming.queries';
import { useLog } from '../hooks/use-log';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ListRow, type ListRowProps } from '../ui/list-row';

export function TemplateRow({
  template,
  ...row
}: { template: Template } & Partial<ListRowProps>): ReactNode {
  return (
    <ListRow
      preview
      title={template.name}
      detail={
        exerciseNames(useLog(), template.items).join(', ') || 'No exercises'
      }
      {...row}
    />
  );
}

export function NoTemplates({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <EmptyState
      icon={ListChecks}
      title="No templates yet"
      message="Set up a workout once, then start it with every row ready."
    >
      <Button label="New template" onPress={onCreate} />
    </EmptyState>
  );
}
