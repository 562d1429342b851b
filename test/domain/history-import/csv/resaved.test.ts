import Papa from 'papaparse';
import {
  fixture,
  FIXTURES,
  strong
} from '../../../fixtures/history/history-files';
import { METRIC, planFiles, refusalOf, wallTime } from '../plan-files';

const cellsOf = text => Papa.parse(text.trim()).data;
const save = (rows, options) =>
  Papa.unparse(rows, { newline: '\n', ...options });
const withCells = (change, options) => text =>
  save(
    cellsOf(text).map((row, i) => row.map(cell => change(cell, i))),
    options
  );
const decimalComma = cell => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2');

const RESAVES = {
  semicolons: withCells(cell => cell, { delimiter: ';' }),
  commas: withCells(cell => cell),
  tabs: withCells(cell => cell, { delimiter: '\t' }),
  'decimal commas': withCells(decimalComma, { delimiter: ';' }),
  'decimal commas in quotes': withCells(decimalComma),
  'thousands separators': withCells(cell =>
    cell.replace(/^(\d)(\d{3}(\.0)?)$/, '$1,$2')
  ),
  'a byte-order mark': text => `\ufeff${text}`,
  CRLF: text => text.replaceAll('\n', '\r\n'),
  'mixed line ends': text => text.replace('\n', '\r\n'),
  'empty rows': text => `\n${text.replace('\n', '\n\n  \n')}\n\n`,
  'a title row': text =>
    `My training, so far\n\n${save(cellsOf(text), { delimiter: ';' })}`,
  'an upper-case header': withCells((cell, i) =>
    i === 0 ? `${cell.toUpperCase()} ` : cell
  ),
  'its columns reversed': text => save(cellsOf(text).map(row => row.reverse())),
  'another column': text => save(cellsOf(text).map(row => [...row, 'Gym'])),
  'its header repeated': text => text + text.split('\n')[0]
};

async function resultOf(text) {
  const plan = await planFiles(text, { choices: METRIC });
  return {
    refusals: plan.refusals,
    lines: plan.lines,
    left: plan.left,
    records: [...plan.workouts, ...plan.runs.map(({ run }) => run)].map(
      record => ({ ...record, id: null, exercises: null })
    )
  };
}

describe.each(FIXTURES.filter(name => name.endsWith('.csv')))('%s', name => {
  test.each(Object.keys(RESAVES))('reads the same with %s', async change => {
    const text = fixture(name);
    expect(await resultOf(RESAVES[change](text))).toEqual({
      ...(await resultOf(text)),
      refusals: []
    });
  });
});

const SQUAT = '2024-03-04 18:00:00,Squat,100,5';

test.each([
  [
    'a word for a number',
    strong(SQUAT, '2024-03-04 18:00:00,Squat,#N/A,5'),
    /Row 3 has “#N\/A” as its weight, which is not a number/
  ],
  [
    'a number with two readings',
    strong('2024-03-04 18:00:00,Running,,,5.000,1500'),
    /Row 2 has “5.000” as its distance, which could mean 5 or 5000/
  ],
  [
    'a bare decimal comma',
    strong(SQUAT).replace('100', '62,5'),
    /Row 2 has 10 columns where the header has 9/
  ],
  [
    'its end cut off',
    strong(SQUAT, '2024-03-04 18:00:00,Squat,100,12').slice(0, -3),
    /Row 3 has 7 columns/
  ],
  [
    'a quote left open',
    strong(SQUAT, SQUAT).replace('Day', '"Day'),
    /Row 2 has a quotation mark that is not closed/
  ],
  [
    'a missing column',
    fixture('hevy.csv').replace('"reps"', '"x"'),
    /Hevy export, but it has no “reps” column/
  ],
  [
    "another log's columns",
    'Name,StartTime,EndTime,Lift,Kit,Reps,Weight,Distance,Status,RIR,Tempo',
    /lacks the column names/
  ],
  [
    'an unknown weight unit',
    fixture('fitnotes.csv').replace('kgs', 'st'),
    /Row 2 has “st” as its weight unit/
  ],
  [
    'an unknown unit on a run',
    fixture('fitnotes.csv').replace(',m,', ',laps,'),
    /Row 6 has “laps” as its distance unit/
  ],
  [
    'a time of two parts',
    fixture('fitnotes.csv').replace('0:06:45', '6:45'),
    /Row 6 has “6:45” as its time/
  ],
  ['only a header', strong(), /no row that names an exercise/]
])('a file with %s is refused with the cause', async (_, text, message) => {
  expect(await refusalOf(text)).toMatch(message);
});

test("a spreadsheet's corrections split no workout or exercise", async () => {
  const text = strong(
    "2024-03-04 18:00:00,Zercher's Half-Squat,60,5",
    '2024-03-04 18:00:00,zercher’s half–squat,70,5'
  );
  const plan = await planFiles(text.replace('Day', 'DAY.'));
  expect(plan.lines).toEqual([["Zercher's Half-Squat 60x5 70x5"]]);
});

test('a row of totals is skipped and counted', async () => {
  const plan = await planFiles(`${strong(SQUAT)}\nTotal,,,,,100,5,,`);
  expect(plan.lines).toEqual([['Squat 100x5']]);
  expect(plan.left).toEqual({ nameless: '1 row' });
});

test('a long file loses no row where its pieces meet', async () => {
  const [header] = fixture('strong-header-units.csv').split('\n');
  const rows = Array.from({ length: 1500 }, (_, i) => {
    const date = wallTime({
      startedAt: Date.UTC(2020, 0, 1 + i),
      utcOffsetMin: 0
    });
    return `${i};${date};"é€😀 ""${i}""";60;"Squat";1;100;5;;;;"one;\r\ntwo";""`;
  });
  const fractions = [];
  const plan = await planFiles([header, ...rows].join('\r\n'), {
    pacer: async fraction => void fractions.push(fraction)
  });
  expect(plan.workouts.map(workout => workout.notes)).toEqual(
    rows.map((_, i) => `é€😀 "${i}"\nSquat: one;\ntwo`)
  );
  expect(fractions.length).toBeGreaterThan(100);
  expect(fractions.filter(each => !(each >= 0 && each <= 1))).toEqual([]);
});
