import { CellError } from './cell-error';

export type DecimalMark = '.' | ',';

const NOTATIONS: Record<DecimalMark, RegExp> = {
  '.': /^[-+]?(\d+|[1-9]\d{0,2}([,' ’]\d{3})+|(?=\.\d))(\.\d*)?(e[-+]?\d{1,2})?$/i,
  ',': /^[-+]?(\d+|[1-9]\d{0,2}([.' ’]\d{3})+|(?=,\d))(,\d*)?(e[-+]?\d{1,2})?$/i
};

function valueWith(mark: DecimalMark, cell: string): number | null {
  const text = cell.normalize('NFKC');
  if (!NOTATIONS[mark].test(text)) return null;
  return Number(text.replace(/[.,' ’]/g, sign => (sign === mark ? '.' : '')));
}

/** The decimal mark that a file's numbers prove, if they prove just one. */
export function decimalMarkOf(cells: Iterable<string>): DecimalMark | null {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    const text = cell.trim();
    const withPoint = NOTATIONS['.'].test(text);
    if (withPoint !== NOTATIONS[','].test(text)) {
      marks.add(withPoint ? '.' : ',');
    }
  }
  return marks.size === 1 ? [...marks][0] : null;
}

/**
 * Null for a blank cell. "1,800" has two readings: the file's mark decides,
 * or else that the larger one is beyond the most that the column could hold.
 */
export function readNumberCell(
  text: string,
  column: string,
  mark: DecimalMark | null,
  most = Infinity
): number | null {
  if (text === '') return null;
  const point = valueWith('.', text);
  const comma = valueWith(',', text);
  if (point === null && comma === null) {
    throw new CellError(text, column, 'is not a number.');
  }
  if (point === null || comma === null || point === comma)
    return point ?? comma;
  if (mark) return mark === '.' ? point : comma;
  if (Math.max(point, comma) > most) return Math.min(point, comma);
  throw new CellError(
    text,
    column,
    `could mean ${point} or ${comma}. Save the file without thousands separators.`
  );
}
