import { roundTo } from '@/lib/numbers';

const NORMAL = { min: 18.5, max: 24.9 };

type BmiCategory = 'under' | 'normal' | 'over' | 'obese';

const squareMetres = (heightCm: number): number => (heightCm / 100) ** 2;

/** Rounded first, so that the category always agrees with the figure. */
export function bmiOf(
  weightKg: number,
  heightCm: number
): { bmi: number; category: BmiCategory } {
  const bmi = roundTo(weightKg / squareMetres(heightCm), 1);
  const category =
    bmi < NORMAL.min
      ? 'under'
      : bmi <= NORMAL.max
        ? 'normal'
        : bmi < 30
          ? 'over'
          : 'obese';
  return { bmi, category };
}

export function idealRangeKg(heightCm: number): [min: number, max: number] {
  return [
    NORMAL.min * squareMetres(heightCm),
    NORMAL.max * squareMetres(heightCm)
  ];
}
