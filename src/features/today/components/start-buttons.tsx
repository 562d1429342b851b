import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useLog } from '@/components/hooks/use-log';
import { useNavigator } from '@/components/navigation/use-navigator';
import { NoTemplates, TemplateRow } from '@/components/training/template-row';
import { useStartWorkout } from '@/components/training/use-start-workout';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { View } from '@/components/ui/styled';
import { planFromTemplate } from '@/domain/lifting/draft';
import { inListOrder } from '@/domain/templates/templates';

/** `firstTime` gives the shorter labels of an empty log. */
export function StartButtons({ firstTime }: { firstTime: boolean }): ReactNode {
  const navigation = useNavigator();
  const templates = inListOrder(useLog().templates());
  const start = useStartWorkout();
  const [picking, setPicking] = useState(false);
  const closeThen = (action: () => void) => () => {
    setPicking(false);
    action();
  };
  return (
    <View className="flex-1 gap-2">
      <View className="flex-row gap-2">
        <Button
          grow
          label={firstTime ? 'Start workout' : 'Start empty workout'}
          onPress={start}
        />
        <Button
          grow
          label="Record run"
          onPress={() => navigation.navigate('RunRecorder')}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          grow
          variant="secondary"
          label="Start from template"
          onPress={() => setPicking(true)}
        />
        <Button
          grow
          variant="secondary"
          label={firstTime ? 'Log run' : 'Log run manually'}
          onPress={() => navigation.navigate('ManualRun')}
        />
      </View>
      <Sheet
        title="Choose a template"
        open={picking}
        onClose={() => setPicking(false)}
      >
        <View>
          {templates.length === 0 && (
            <NoTemplates
              onCreate={closeThen(() => navigation.navigate('TemplateEditor'))}
            />
          )}
          {templates.map(template => (
            <TemplateRow
              key={template.id}
              template={template}
              pressIcon={Play}
              onPress={closeThen(() => start(planFromTemplate(template)))}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
