import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { FIGURE_SIZE, FIGURES } from '@/components/figure/figure';
import { Section } from '@/components/ui/section';
import { View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { listMuscles } from '@/domain/exercises/exercise-labels';
import type { Exercise } from '@/domain/exercises/exercise.types';
import { usePalette } from '@/theme/theme-scope';

const HEIGHT = 140;

export function MusclesWorked({
  exercise: { primaryMuscles, secondaryMuscles }
}: {
  exercise: Exercise;
}): ReactNode {
  const palette = usePalette();
  const worked = [...primaryMuscles, ...secondaryMuscles];
  const { width, height } = FIGURE_SIZE;
  return (
    <Section title="Muscles worked">
      <View className="flex-row items-center gap-1 pt-3">
        <View className="flex-1 gap-3 pr-2">
          {Object.entries({
            Primary: primaryMuscles,
            Secondary: secondaryMuscles
          }).map(([role, muscles]) => (
            <View key={role} accessible className="gap-0.5">
              <Text variant="caption" tone="quiet">
                {role}
              </Text>
              <Text variant="medium">{listMuscles(muscles) || 'None'}</Text>
            </View>
          ))}
        </View>
        {Object.entries(FIGURES).map(([side, { outline, regions }]) => (
          <Svg
            key={side}
            width={(HEIGHT * width) / height}
            height={HEIGHT}
            viewBox={`0 0 ${width} ${height}`}
          >
            <Path d={outline} fill={palette.figure} />
            {regions
              .filter(({ muscle }) => worked.includes(muscle))
              .map(({ muscle, path }) => (
                <Path
                  key={muscle}
                  d={path}
                  fill={palette.accent}
                  opacity={primaryMuscles.includes(muscle) ? 1 : 0.4}
                />
              ))}
          </Svg>
        ))}
      </View>
    </Section>
  );
}
