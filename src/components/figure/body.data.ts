import type { MuscleId } from '@/domain/exercises/exercise.types';

// Only half of the body is drawn, as `x,y` points that a curve passes through:
// x runs out from the centre line and y down from the crown. A `!` keeps a
// corner sharp.

/** Each muscle's closed panels. Neighbouring panels lie 20 units apart. */
export type Panels = Partial<Record<MuscleId, string[]>>;

/** From the crown to the crotch, the same from the front and the back. */
export const HALF_OUTLINE: string = [
  // Head and neck
  `0,0 110,32 170,120 179,240! 199,250 193,315 169,360! 153,420 124,465!
   126,535 160,600`,
  // Shoulder and outer arm
  `270,660 390,703 505,745 583,855 610,1030! 660,1160 690,1310 718,1420
   780,1545 823,1720 853,1890`,
  // Hand
  `878,1985 935,2025 980,2085 1018,2145 998,2160 938,2115! 960,2200 976,2295
   964,2316 946,2300! 922,2225! 942,2332 928,2352 908,2338! 884,2240!
   898,2336 884,2352 866,2338! 846,2245! 852,2304 838,2316 820,2290 786,2160
   770,2035`,
  // Inner arm
  '700,1895 600,1735 538,1570 505,1480 440,1340 398,1160!',
  // Trunk
  '374,1300 328,1460 313,1580 343,1740 395,1920',
  // Outer leg
  `430,2160 425,2400 385,2650 360,2830 366,2970 402,3170 382,3400 326,3630
   308,3750`,
  // Foot
  `318,3820 350,3895 383,3956 350,3990 250,3999 185,3984 172,3920 180,3845
   177,3790`,
  // Inner leg
  `183,3690 158,3500 112,3290 120,3100 132,2970 112,2840 88,2670 48,2430
   26,2220 18,2100 0,2070`
].join(' ');
