import { RANGES } from '@/domain/limits';
import { toShown } from '@/domain/units/units';
import type { SourceRow } from '../source.types';
import { memoised } from '@/lib/plain-text';
import type { Layout } from './layout';
import { readNumberCell, type DecimalMark } from './number-cells';
import { unitReader, weightUnitNamed } from './unit-names';

type Weight = Pick<SourceRow, 'weight' | 'weightUnit'>;

const MOST_WEIGHT = toShown(RANGES.weightKg.max, 'lb');
const NO_WEIGHT: Weight = { weight: 0, weightUnit: null };

const decimalsOf = (value: number): number =>
  String(value).split('.')[1]?.length ?? 0;

/**
 * Makes a reader for a row's weight. Where it is given in both units, the
 * rounder one is what was typed: 61.23 kg would show as 134.99 lb, not 135.
 */
export function weightReader(
  { at, weights }: Layout,
  mark: DecimalMark | null
): (cells: string[]) => Weight {
  const numberIn = memoised(cell =>
    readNumberCell(cell.trim(), 'weight', mark, MOST_WEIGHT)
  );
  const columns = weights.map(({ column, unit }) => ({
    column,
    unitIn: unitReader(weightUnitNamed, unit, 'weight unit')
  }));
  return cells =>
    columns.reduce((best, { column, unitIn }) => {
      const weight = numberIn(cells[column] ?? '');
      return weight &&
        (!best.weight || decimalsOf(weight) < decimalsOf(best.weight))
        ? { weight, weightUnit: unitIn(cells[at.weightUnit] ?? '') }
        : best;
    }, NO_WEIGHT);
}
