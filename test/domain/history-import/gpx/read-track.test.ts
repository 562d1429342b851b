import { fixture } from '../../../fixtures/history/history-files';
import { zone } from '../../../support/zones';
import { planFiles, refusalOf, wallTime } from '../plan-files';

const GPX = fixture('run.gpx');
/** Twelve steps of 0.0009° of latitude, 30 s each. */
const MEASURED = { distanceM: expect.closeTo(1200.9, 0), durationSec: 360 };
const runIn = async (text, options) =>
  (await planFiles(text, options)).runs[0].run;
const reversed = pattern => text => {
  const parts = text.match(pattern);
  return text.replace(pattern, () => parts.pop());
};

test('the gap between two segments is a pause', async () => {
  const [{ run, route }] = (await planFiles(GPX)).runs;
  expect(run).toMatchObject({ ...MEASURED, notes: 'Out & back', type: 'easy' });
  expect(route.pauses).toEqual([
    { from: Date.UTC(2024, 4, 2, 21, 3), to: Date.UTC(2024, 4, 2, 21, 6, 30) }
  ]);
});

test('a long step inside a segment is not', async () => {
  const run = await runIn(GPX.replace(/<\/trkseg>[^]*?<trkseg>/, ''));
  expect(run).toMatchObject({
    distanceM: expect.closeTo(1501.1, 0),
    durationSec: 570
  });
});

test.each([
  ['prefixed tags', text => text.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
  ['a byte-order mark and a blank line', text => `\ufeff\r\n${text}`],
  ['six decimals', text => text.replaceAll('Z<', '.000000Z<')],
  ['segments out of order', reversed(/<trkseg>[^]*?<\/trkseg>/g)],
  [
    'times that run backwards',
    text => text.replace(/<trkseg>[^]*?<\/trkseg>/g, reversed(/<trkpt.*/g))
  ],
  ['repeated points', text => text.replace(/<trkpt.*/g, '$&$&')],
  ["Strava's type", text => text.replace('running', '9')],
  [
    'no type but that of a link',
    text =>
      text.replace(
        '<type>running</type>',
        '<link><type>text/html</type></link>'
      )
  ]
])('a track with %s measures the same', async (_, change) => {
  expect(await runIn(change(GPX))).toMatchObject(MEASURED);
});

test.each(['hAcc', 'x:accuracy', 'x:accuracy_horizontal'])(
  'a point whose %s is over 30 m is dropped',
  async tag => {
    const withAccuracy = metres =>
      runIn(
        GPX.replace(
          '</trkpt>',
          `<extensions><${tag}>${metres}</${tag}></extensions></trkpt>`
        )
      );
    expect(await withAccuracy(30)).toMatchObject(MEASURED);
    expect((await withAccuracy(31)).distanceM).toBeCloseTo(1100.8, 0);
  }
);

test("a time in UTC takes the device's zone, and a numeric offset is kept", async () => {
  const options = { offsetAt: zone('Australia/Brisbane') };
  expect(wallTime(await runIn(GPX, options))).toBe('2024-05-03 07:00');
  const run = await runIn(GPX.replaceAll('Z<', '-03:30<'), options);
  expect([wallTime(run), run.utcOffsetMin]).toEqual(['2024-05-02 21:00', -210]);
});

test('points with no time or position are counted', async () => {
  const plan = await planFiles(
    GPX.replace(
      '<trkseg>',
      '<trkseg><trkpt lat="50" lon="0"/><trkpt lat="91" lon="0"><time>2024-05-02T20:00:00Z</time></trkpt>'
    )
  );
  expect(plan.runs[0].run).toMatchObject(MEASURED);
  expect(plan.left).toEqual({ points: '2 GPS points' });
});

describe('a track with no type', () => {
  const named = name =>
    GPX.replace(/<name>.*?<\/name>/g, '').replace(
      '<type>running</type>',
      `<name>${name}</name>`
    );

  test.each([
    ['Cycling 5/2/24 9:00 pm', 'Cycling'],
    ['Mountain Biking 5/2/24 9:00 pm', 'Mountain Biking'],
    ['Evening Ride', 'Ride']
  ])('is refused if its app named it %s', async (name, sport) => {
    expect(await refusalOf(named(name))).toMatch(`marked as “${sport}”`);
  });

  test.each(['Running 5/2/24 9:00 pm', 'Bike path loop'])(
    'is a run if it is named %s',
    async name => {
      expect(await runIn(named(name))).toMatchObject(MEASURED);
    }
  );
});

test('each track of a file is judged on its own', async () => {
  const plan = await planFiles(
    GPX.replace(
      /<trk>[^]*<\/trk>/,
      track => track.replace('running', 'cycling') + track
    )
  );
  expect(plan.runs).toHaveLength(1);
  expect(plan.refusals).toEqual([
    'export, track 1: The track is marked as “cycling”, not as a run.'
  ]);
});

test.each(
  [
    [GPX.replace('running', 'mountain biking'), 'marked as “mountain biking”'],
    [GPX.replace('running', '1'), 'marked as “cycling”'],
    [GPX.replace(/<time>.*<\/time>/g, ''), 'has no times'],
    [GPX.replace(/T21:[\d:]+/g, 'T21:00:00'), 'less than a second'],
    [GPX.replaceAll('2024-05', '2034-05'), 'in the future'],
    [
      GPX.replace('2024-05-02', '2024-02-30'),
      'line 8 has “2024-02-30T21:00:00Z”'
    ],
    [GPX.replace('2024-05-02', '2024-04-02'), '100 hours'],
    [GPX.slice(0, 900), 'cut short'],
    ['<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>', 'no recorded track'],
    ['<TrainingCenterDatabase/>', 'not GPX']
  ].map(([text, cause]) => [cause, text])
)('a refusal says "%s"', async (cause, text) => {
  expect(await refusalOf(text)).toMatch(cause);
});
