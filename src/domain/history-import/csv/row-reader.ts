import { isRunning } from '../names/activity-words';
import type { SourceRow } from '../source.types';
import { memoised, oneLine, plainWords, textKey } from '@/lib/plain-text';
import { CellError } from './cell-error';
import { readClockLength } from './duration-cells';
import type { Layout } from './layout';
import { readNumberCell, type DecimalMark } from './number-cells';
import { distanceScaleNamed, unitReader } from './unit-names';
import { weightReader } from './weight-cells';

interface ReadRow {
  /** Strong lists rest timers and notes among the sets. */
  role: 'set' | 'run' | 'rest' | 'note' | 'blank';
  row: SourceRow;
}

/** What a set's number, or the word in its place, says about the row. */
function kindOfLabel(label: string): 'plain' | 'tag' | 'word' {
  const word = plainWords(label).join('').normalize('NFC');
  if (/^(\d|normal$|$)/.test(word)) return 'plain';
  return /^(.$|warm|drop|fail|热身)/.test(word) ? 'tag' : 'word';
}

/** Makes a reader for the part of a row that describes one set. */
export function rowReader(
  layout: Layout,
  mark: DecimalMark | null
): (cells: string[]) => ReadRow {
  const { app, at } = layout;
  const numbers = (column: string, most?: number) =>
    memoised(cell => readNumberCell(cell.trim(), column, mark, most));
  const weightIn = weightReader(layout, mark);
  const repsIn = numbers('reps');
  const shortDistanceIn = numbers('distance');
  const longDistanceIn = numbers('distance', 999);
  const secondsIn = memoised(cell => {
    const text = cell.trim();
    if (app !== 'FitNotes' && !text.includes(':')) {
      return readNumberCell(text, 'time', mark) ?? 0;
    }
    const seconds = /^0?$/.test(text) ? 0 : readClockLength(text);
    if (seconds !== null) return seconds;
    throw new CellError(
      text,
      'time',
      'is not in hours, minutes and seconds, like 0:24:57.'
    );
  });
  const scaleIn = unitReader(
    distanceScaleNamed,
    layout.distanceUnit,
    'distance unit'
  );
  const nameIn = memoised(oneLine);
  const keyIn = memoised(textKey);
  const labelIn = memoised(kindOfLabel);
  const running = memoised(isRunning);

  return cells => {
    const exercise = nameIn(cells[at.exercise]);
    const label = labelIn(cells[at.setLabel] ?? '');
    const { weight, weightUnit } = weightIn(cells);
    const writtenReps = repsIn(cells[at.reps]);
    const reps = writtenReps || 0;
    const seconds = Math.round(secondsIn(cells[at.seconds]));
    const distance = longDistanceIn(cells[at.distance]) ?? 0;
    const isRun = distance !== 0 && seconds !== 0 && running(exercise);
    const scale = isRun ? scaleIn(cells[at.distanceUnit] ?? '') : null;
    const note = readNote(cells[at.note]);

    function role(): ReadRow['role'] {
      if (isRun) return 'run';
      if (reps) return 'set';
      // Rest rows are named in the phone's language, so their shape tells them.
      if (app === 'Strong' && label === 'word' && !weight && !distance) {
        return note && !seconds ? 'note' : 'rest';
      }
      // A weight with 0 reps is a failed attempt, unless it was carried somewhere.
      return seconds || (weight && writtenReps === 0 && !distance)
        ? 'set'
        : 'blank';
    }

    return {
      role: role(),
      row: {
        exercise,
        exerciseKey: keyIn(exercise),
        group: cells[at.group] ?? '',
        weight,
        weightUnit,
        reps,
        distance:
          scale && scale.per > 1
            ? (shortDistanceIn(cells[at.distance]) ?? 0) / scale.per
            : distance,
        distanceUnit: scale?.unit ?? null,
        seconds,
        note,
        hasRpe: Boolean(cells[at.rpe]?.trim()),
        hasTag: label !== 'plain',
        inSuperset: Boolean(cells[at.superset]?.trim())
      }
    };
  };
}

/** Some exports write a line break as a backslash and an n. */
export function readNote(cell: string | undefined): string {
  return cell ? cell.replaceAll('\\n', '\n').trim() : '';
}
