import { MUSCLES, type MuscleId } from '@/domain/exercises/exercise.types';

import { BACK_PANELS } from './back.data';
import { HALF_OUTLINE, type Panels } from './body.data';
import { FRONT_PANELS } from './front.data';
import {
  curvePath,
  distanceToShape,
  joinHalves,
  parseShape,
  smooth,
  type Shape
} from './shape';

type FigureSide = 'front' | 'back';

interface Figure {
  outline: string;
  regions: { muscle: MuscleId; path: string }[];
}

interface HalfRegion {
  muscle: MuscleId;
  shapes: Shape[];
}

/** The viewBox of one figure, fine enough for paths of whole numbers. */
export const FIGURE_SIZE: { width: number; height: number } = {
  width: 2040,
  height: 4000
};

const CENTRE_X = FIGURE_SIZE.width / 2;
/** About half a thumb's width at the size that the figure is shown. */
const TAP_REACH = FIGURE_SIZE.height * 0.06;

function readPanels(panels: Panels): HalfRegion[] {
  return MUSCLES.flatMap(muscle => {
    const shapes = panels[muscle]?.map(parseShape);
    return shapes ? [{ muscle, shapes }] : [];
  });
}

const HALVES: Record<FigureSide, HalfRegion[]> = {
  front: readPanels(FRONT_PANELS),
  back: readPanels(BACK_PANELS)
};

const OUTLINE = curvePath(
  smooth(joinHalves(parseShape(HALF_OUTLINE))),
  CENTRE_X,
  1
);

function drawFigure(side: FigureSide): Figure {
  return {
    outline: OUTLINE,
    regions: HALVES[side].map(({ muscle, shapes }) => ({
      muscle,
      path: shapes
        .map(smooth)
        .map(
          curve =>
            curvePath(curve, CENTRE_X, 1) + curvePath(curve, CENTRE_X, -1)
        )
        .join('')
    }))
  };
}

/** SVG paths. A region holds every panel of its muscle, left and right. */
export const FIGURES: Record<FigureSide, Figure> = {
  front: drawFigure('front'),
  back: drawFigure('back')
};

/** The muscle under a point of the viewBox, or else the nearest in reach. */
export function muscleAt(
  side: FigureSide,
  x: number,
  y: number
): MuscleId | null {
  const point = { x: Math.abs(x - CENTRE_X), y };
  let nearest: MuscleId | null = null;
  let shortest = TAP_REACH;
  for (const { muscle, shapes } of HALVES[side]) {
    for (const shape of shapes) {
      const gap = distanceToShape(point, shape);
      if (gap < shortest) {
        nearest = muscle;
        shortest = gap;
      }
    }
  }
  return nearest;
}
