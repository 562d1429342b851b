import { existsSync, openAsBlob } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/units/units';
import { Refusal } from '@/lib/refusal';
import {
  exportBackup,
  openBackup,
  restoreBackup
} from '@/state/backup.actions';
import { pickedFile } from '../stand-ins/memory-files';
import { feedHistory } from './feed-history';
import { HeadlessApp } from './headless-app';
import { playLocationScript } from './location-script';
import { summarise } from './summarise';

const USAGE =
  'Usage: npm run -s report -- FILE... [--weight-unit kg|lb] [--distance-unit km|mi] [--export OUT]';

const optionsSchema = z.strictObject({
  'weight-unit': z.enum(WEIGHT_UNITS).optional(),
  'distance-unit': z.enum(DISTANCE_UNITS).optional(),
  export: z.string().optional()
});

type Options = z.infer<typeof optionsSchema>;

async function feed(
  phone: HeadlessApp,
  path: string,
  options: Options
): Promise<void> {
  if (!existsSync(path)) throw new Refusal(`There is no file at ${path}.`);
  const content = await openAsBlob(path);
  const file = pickedFile(basename(path), content);
  const opening = (await content.slice(0, 1024).text()).trimStart()[0];
  phone.time = null;
  if (opening === '[') return playLocationScript(phone, await content.text());
  if (opening !== '{') return feedHistory(phone.app, file, options);
  if (!(await restoreBackup(phone.app, await openBackup(file))))
    throw new Refusal('The backup could not be stored.');
}

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    strict: false,
    options: { 'weight-unit': text, 'distance-unit': text, export: text }
  });
  const options = optionsSchema.safeParse({ ...values }).data;
  if (!options || positionals.length === 0) throw new Refusal(USAGE);
  const phone = new HeadlessApp();
  for (const path of positionals) await feed(phone, path, options);
  if (options.export) {
    const name = await exportBackup(phone.app);
    await writeFile(
      options.export,
      phone.services.files.exports.get(name) ?? []
    );
  }
  console.log(JSON.stringify(summarise(phone.app.log), null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = error instanceof Refusal ? 2 : 1;
});
