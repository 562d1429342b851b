import { dayOf, stampAt } from '@/domain/time/stamp';
import { countOf } from '@/lib/numbers';
import { forEachPaced, stageOf, type Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import { ROWS_PER_STEP } from '../pacing';
import type { CsvSource, ImportContext } from '../source.types';
import { memoised, oneLine } from '@/lib/plain-text';
import { CellError } from './cell-error';
import { dateReader } from './date-cells';
import { AMOUNTS } from './layout';
import { decimalMarkOf } from './number-cells';
import { readNote, rowReader } from './row-reader';
import { sessionReader } from './session-reader';
import { readTable } from './table';

/**
 * Reads a Strong, Hevy or FitNotes export. A cell that cannot be read means
 * that the file was altered, so the whole file is refused, naming the row.
 */
export async function readCsv(
  fileName: string,
  text: string,
  context: ImportContext,
  pacer: Pacer
): Promise<CsvSource> {
  const table = await readTable(text, stageOf(pacer, 0, 0.4));
  const { layout, header, rows, firstRowNumber } = table;
  const { app, at } = layout;
  const amountColumns = AMOUNTS.map(field => at[field]);
  const leastCells =
    Math.max(at.start, at.weightUnit, at.distanceUnit, ...amountColumns) + 1;

  // How dates and decimals are written shows only in the file as a whole.
  const dates = new Set<string>();
  const amounts = new Set<string>();
  await forEachPaced(rows, ROWS_PER_STEP, stageOf(pacer, 0.4, 0.5), cells => {
    dates.add(cells[at.start] ?? '').add(cells[at.end] ?? '');
    for (const column of amountColumns) amounts.add(cells[column] ?? '');
  });
  const today = dayOf(stampAt(context.now, context.offsetAt));
  const readDate = await dateReader(
    [...dates],
    today,
    stageOf(pacer, 0.5, 0.6)
  );
  const mark = decimalMarkOf(amounts);

  const readRow = rowReader(layout, mark);
  const { sessionOf, all } = sessionReader(layout, readDate, mark, context);
  const isBlank = memoised(cell => oneLine(cell) === '');
  const skipped = { nameless: 0, blank: 0, rest: 0 };

  function add(cells: string[]): void {
    const session = sessionOf(cells);
    const { role, row } = readRow(cells);
    const workoutNote = readNote(cells[at.workoutNote]);
    if (workoutNote) session.notes.add(workoutNote);
    if (role === 'set' || role === 'run') {
      (role === 'run' ? session.runs : session.sets).push(row);
      return;
    }
    if (row.note) session.notes.add(`${row.exercise}: ${row.note}`);
    if (role !== 'note') skipped[role]++;
  }

  await forEachPaced(
    rows,
    ROWS_PER_STEP,
    stageOf(pacer, 0.6, 1),
    (cells, i) => {
      if (isBlank(cells[at.exercise] ?? '')) {
        if (cells.some(cell => cell.trim())) skipped.nameless++;
        return;
      }
      // Two exports pasted into one file repeat the header.
      if (cells[at.start] === header[at.start]) return;
      if (cells.length > header.length || cells.length < leastCells) {
        throw new Refusal(
          `Row ${firstRowNumber + i} has ${countOf(cells.length, 'column')} where the header has ${header.length}. It is cut short, or has a stray separator.`
        );
      }
      try {
        add(cells);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        throw new Refusal(`Row ${firstRowNumber + i} has ${error.message}`);
      }
    }
  );

  const sessions = all();
  if (sessions.length === 0) {
    throw new Refusal(`This ${app} export has no row that names an exercise.`);
  }
  return { app, fileName, sessions, skipped };
}
