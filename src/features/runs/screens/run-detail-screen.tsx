import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import type { ScreenProps } from '@/components/navigation/routes';
import { DeletedRecord } from '@/components/training/deleted-record';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { View } from '@/components/ui/styled';
import { refOf } from '@/domain/time/stamp';
import { deleteActivity } from '@/state/history.actions';
import { RunReport } from '../components/run-report';

export function RunDetailScreen({
  navigation,
  route: { params }
}: ScreenProps<'RunDetail'>): ReactNode {
  const app = useApp();
  const run = useLog().runs.find(params.run);
  if (!run) return <DeletedRecord kind="run" />;
  return (
    <Screen>
      <RunReport run={run} initialHighlight={params.highlight}>
        <View className="flex-row gap-2">
          <Button
            grow
            variant="secondary"
            icon={Pencil}
            label="Edit"
            onPress={() =>
              navigation.navigate('ManualRun', { run: refOf(run) })
            }
          />
          <Button
            grow
            variant="secondary"
            icon={Trash}
            label="Delete"
            onPress={() => deleteActivity(app, run) && navigation.goBack()}
          />
        </View>
      </RunReport>
    </Screen>
  );
}
