import { quoted } from '@/lib/plain-text';

/** A cell that cannot be read. Its message continues "Row 12 has …". */
export class CellError extends Error {
  constructor(value: string, column: string, problem: string) {
    super(`${quoted(value)} as its ${column}, which ${problem}`);
  }
}
