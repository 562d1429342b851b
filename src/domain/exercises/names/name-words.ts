import { foldText } from '@/lib/text-search';
import { plainWords } from '@/lib/plain-text';
import { TRANSLATIONS } from './translations.data';

const EQUIPMENT = new Set(
  'barbell dumbbell kettlebell cable machine smith ezbar trapbar band plate'.split(
    ' '
  )
);

/** Other spellings of a word or phrase, in the singular, applied in order. */
// prettier-ignore
const SPELLINGS = [
  ...TRANSLATIONS,
  ['(pull|chin|push|sit|step|muscle|get) up', '$1up'],
  ['press ?up', 'pushup'],
  ['(pull|push) down', '$1down'],
  ['press ?down', 'pushdown'],
  ['kick back', 'kickback'],
  ['dead lift', 'deadlift'],
  ['skull crusher', 'skullcrusher'],
  ['facepull', 'face pull'],
  ['benchpress', 'bench press'],
  ['wood ?chop(per)?', 'woodchop'],
  ['flye|flie', 'fly'],
  ['crunche', 'crunch'],
  ['presse', 'press'],
  ['calve', 'calf'],
  ['legged', 'leg'],
  ['abductor', 'abduction'],
  ['adductor', 'adduction'],
  ['(one|1) (arm|leg)', 'single $2'],
  ['rdl', 'romanian deadlift'],
  ['ohp|(strict )?military press|shoulder press', 'overhead press'],
  ['bicep curl', 'curl'],
  ['hamstring curl', 'leg curl'],
  // One word each, so that they are not taken for a curl of the arm.
  ['(neck|jefferson) curl', '$1curl'],
  ['back squat', 'squat'],
  ['bent over( barbell| dumbbell)? row', '$1 row'],
  ['body weight', 'bodyweight'],
  ['smith machine|machine smith', 'smith'],
  ['ez( curl)? bar|ez', 'ezbar'],
  ['(trap|hex) bar', 'trapbar'],
  ['kb', 'kettlebell'],
  ['bb', 'barbell'],
  ['db|dumbell', 'dumbbell'],
  ['flat|conventional|and|with|on|the', '']
].map(([from, to]) => [new RegExp(` (?:${foldText(from)})(?= )`, 'g'), ` ${to}`] as const);

export interface NameWords {
  /** Equal for names that differ only in order, case, plurals or spelling. */
  key: string;
  /** In the name's order, so that the last is usually the action. */
  movement: string[];
  /** Empty where the name gives none. */
  equipment: string;
}

export function nameWords(name: string): NameWords {
  const singular = plainWords(name).map(word =>
    word.replace(/(.[^s])s$/, '$1')
  );
  const text = SPELLINGS.reduce(
    (spelt, [from, to]) => spelt.replace(from, to),
    ` ${singular.join(' ')} `
  );
  const words = text
    .split(' ')
    .filter((word, i, all) => word && all.lastIndexOf(word) === i);
  return {
    key: [...words].sort().join(' '),
    movement: words.filter(word => !EQUIPMENT.has(word)),
    equipment: words.filter(word => EQUIPMENT.has(word)).join(' ')
  };
}
