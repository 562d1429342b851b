import Papa from 'papaparse';
import type { Pacer } from '@/lib/pacer';
import { Refusal } from '@/lib/refusal';
import { layoutOf, type Layout } from './layout';
import { rejoinText } from './unquoted-commas';

/** How far down a title and other rows above the table may push the header. */
const HEAD_LINES = 40;
const HEAD_CHARS = 32_000;
const MIN_CHUNK_CHARS = 32_000;
/** Papa copies the rest of the text for each chunk, so their number is capped. */
const MAX_CHUNKS = 100;

interface Table {
  layout: Layout;
  header: string[];
  rows: string[][];
  /** The number that a spreadsheet shows beside `rows[0]`. */
  firstRowNumber: number;
}

/** Finds a known app's header and splits the rows below it. */
export async function readTable(raw: string, pacer: Pacer): Promise<Table> {
  const text = raw.replace(/\r\n?/g, '\n');
  const lines = text.slice(0, HEAD_CHARS).split('\n', HEAD_LINES);
  let bodyStart = 0;
  for (const [i, line] of lines.entries()) {
    bodyStart += line.length + 1;
    const { data, meta } = Papa.parse<string[]>(line);
    const [header = []] = data;
    const { delimiter } = meta;
    const [firstRow = []] = Papa.parse<string[]>(
      lines.slice(i + 1).join('\n'),
      { delimiter, skipEmptyLines: 'greedy' }
    ).data;
    const layout = layoutOf(header, firstRow);
    if (layout) {
      const firstRowNumber = i + 2;
      const body = text.slice(bodyStart);
      const split = await splitRows(body, delimiter, firstRowNumber, pacer);
      const rows = split.map(row => rejoinText(row, header.length, layout));
      return { layout, header, rows, firstRowNumber };
    }
  }
  throw new Refusal(
    'This is not a GPX file, and it lacks the column names of a Strong, Hevy or FitNotes export.'
  );
}

function splitRows(
  body: string,
  delimiter: string,
  firstRowNumber: number,
  pacer: Pacer
): Promise<string[][]> {
  const rows: string[][] = [];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter,
      newline: '\n',
      chunkSize: Math.max(MIN_CHUNK_CHARS, body.length / MAX_CHUNKS),
      chunk(
        { data, errors, meta }: Papa.ParseResult<string[]>,
        parser: Papa.Parser
      ) {
        // A stray quote within a line is harmless. One left open swallows rows.
        const open = errors.find(
          ({ code, row = -1 }) =>
            code === 'MissingQuotes' || data[row]?.join('').includes('\n')
        );
        parser.pause();
        if (open) {
          const number = firstRowNumber + rows.length + (open.row ?? 0);
          reject(
            new Refusal(
              `Row ${number} has a quotation mark that is not closed.`
            )
          );
          return;
        }
        for (const row of data) rows.push(row);
        pacer(meta.cursor / (body.length || 1))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows)
    });
  });
}
