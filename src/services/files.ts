export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  /** Gives fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the copy that the picker made. */
  release(): void;
}

/** A file that gets its name only once it is complete. */
export interface FileWriter {
  write(text: string): void;
  finish(): void;
  abandon(): void;
}

export interface Files {
  /** Resolves to no files when the user cancels. */
  pick(options: { multiple: boolean }): Promise<PickedFile[]>;
  /** Starts an export file in the app's documents folder. */
  createExport(name: string): FileWriter;
  /** `opened` does not say whether the user went on to save the file. */
  shareExport(name: string): Promise<'opened' | 'unavailable'>;
  removeExports(): void;
}
