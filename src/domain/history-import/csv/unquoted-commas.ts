import type { Layout } from './layout';

const isAmount = (cell: string): boolean => /^[-\d.\s]*$/.test(cell);
/** People type a space after a comma, and no export puts one after a separator. */
const runsOn = (cell: string): boolean => /^ +\S/.test(cell);

/**
 * FitNotes puts no quotation marks around a name, so a comma in one adds a
 * cell. Joins such text up again, and leaves a row alone whose extra cell could
 * be half of a number.
 */
export function rejoinText(
  cells: string[],
  width: number,
  { app, at }: Layout
): string[] {
  if (app !== 'FitNotes' || cells.length <= width) return cells;
  const row = [...cells];
  const join = (from: number, to: number): void =>
    void row.splice(from, to - from, row.slice(from, to).join());

  if (at.group === at.exercise + 1 && at.weight === at.group + 1) {
    const weightAt = row.findIndex(
      (cell, i) => i >= at.weight && isAmount(cell)
    );
    if (weightAt < 0 || weightAt - at.weight > row.length - width) return cells;
    let groupAt = weightAt - 1;
    while (groupAt > at.group && runsOn(row[groupAt])) groupAt--;
    join(groupAt, weightAt);
    join(at.exercise, groupAt);
  }
  if (at.note === width - 1 && row.slice(width).every(runsOn)) {
    join(at.note, row.length);
  }
  return row.length === width ? row : cells;
}
