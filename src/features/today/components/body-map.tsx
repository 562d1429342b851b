import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FIGURE_SIZE, FIGURES, muscleAt } from '@/components/figure/figure';
import { View } from '@/components/ui/styled';
import { MUSCLE_LABELS } from '@/domain/exercises/exercise-labels';
import type { MuscleId } from '@/domain/exercises/exercise.types';
import type { MuscleRecovery } from '@/domain/recovery/recovery';
import { usePalette } from '@/theme/theme-scope';

const SIDES = ['front', 'back'] as const;
const GAP = 14;

interface BodyMapProps {
  recovery: MuscleRecovery[];
  height: number;
  onPress: (muscle: MuscleId) => void;
}

export function BodyMap({
  recovery,
  height,
  onPress
}: BodyMapProps): ReactNode {
  const palette = usePalette();
  const scale = height / FIGURE_SIZE.height;
  const pitch = FIGURE_SIZE.width * scale + GAP;
  const size = { width: 2 * pitch - GAP, height };
  const bands = new Map(recovery.map(({ muscle, band }) => [muscle, band]));
  const tired = recovery
    .filter(({ band }) => band !== 'green')
    .map(
      ({ muscle, percent, band }) =>
        `${MUSCLE_LABELS[muscle]} ${percent}%, ${band}.`
    );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(12)
    .onEnd(({ x, y }, tapped) => {
      const side = x < pitch - GAP / 2 ? 0 : 1;
      const muscle = muscleAt(
        SIDES[side],
        (x - side * pitch) / scale,
        y / scale
      );
      if (tapped && muscle) onPress(muscle);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={[
          'Body map.',
          ...tired,
          tired.length > 0 ? 'The rest are green.' : 'All muscles are green.'
        ].join(' ')}
        className="self-center"
      >
        <Canvas style={{ ...size, pointerEvents: 'none' }}>
          {SIDES.map((side, index) => (
            <Group
              key={side}
              transform={[{ translateX: index * pitch }, { scale }]}
            >
              <Path path={FIGURES[side].outline} color={palette.figure} />
              {FIGURES[side].regions.map(({ muscle, path }) => (
                <Path
                  key={muscle}
                  path={path}
                  color={palette[bands.get(muscle) ?? 'green']}
                />
              ))}
            </Group>
          ))}
        </Canvas>
      </View>
    </GestureDetector>
  );
}
