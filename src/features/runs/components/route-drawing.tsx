import { useMemo, type ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { View } from '@/components/ui/styled';
import {
  linesOf,
  projectTrack,
  type ShapePoint
} from '@/domain/running/route-shape';
import { DISTANCE_LABELS } from '@/domain/running/run-labels';
import type { Stretch } from '@/domain/running/run.types';
import type { Track } from '@/domain/running/track';
import { usePalette } from '@/theme/theme-scope';

const BOX = { width: 360, height: 240, margin: 20 };

function Lines({
  lines,
  colour,
  width
}: {
  lines: ShapePoint[][];
  colour: string;
  width: number;
}): ReactNode {
  return lines.map(line => (
    <Polyline
      key={line[0].leg}
      points={line
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' ')}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

/** A track with some distance, without a map. A ring marks the start. */
export function RouteDrawing({
  track,
  stretch
}: {
  track: Track;
  stretch?: Stretch;
}): ReactNode {
  const palette = usePalette();
  const points = useMemo(() => projectTrack(track, BOX), [track]);
  const whole = useMemo(() => linesOf(points), [points]);
  const [start, end] = [points[0], points[points.length - 1]];
  const label = [
    'Route',
    whole.length > 1 && `in ${whole.length} parts`,
    stretch &&
      `with the fastest ${DISTANCE_LABELS[stretch.distanceM].toLowerCase()} highlighted`
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={label.filter(Boolean).join(' ')}
      className="rounded-md border border-border bg-card"
      style={{ aspectRatio: BOX.width / BOX.height }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      >
        <Lines
          lines={whole}
          colour={stretch ? palette.quiet : palette.accent}
          width={stretch ? 2 : 3}
        />
        {stretch && (
          <Lines
            lines={linesOf(
              points,
              stretch.startM,
              stretch.startM + stretch.distanceM
            )}
            colour={palette.accent}
            width={5}
          />
        )}
        <Circle
          cx={start.x}
          cy={start.y}
          r={7}
          fill={palette.card}
          stroke={palette.ink}
          strokeWidth={2}
        />
        <Circle cx={end.x} cy={end.y} r={4} fill={palette.ink} />
      </Svg>
    </View>
  );
}
