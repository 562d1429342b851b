import fc from 'fast-check';
import { fastestStretches } from '@/domain/running/stretches';

/** Each step is [metres, seconds], or 'pause'. */
function trackOf(steps) {
  const track = [{ metres: 0, activeSec: 0, leg: 0 }];
  for (const step of steps) {
    const { metres, activeSec, leg } = track.at(-1);
    track.push(
      step === 'pause'
        ? { metres, activeSec: activeSec + 2, leg: leg + 1 }
        : { metres: metres + step[0], activeSec: activeSec + step[1], leg }
    );
  }
  return track;
}

test('fixes every 70 m and 21 s give 1 km in 5:00', () => {
  const [stretch] = fastestStretches(trackOf(Array(30).fill([70, 21])));
  expect(stretch.seconds).toBeCloseTo(300);
});

test('"at least" has 1 mm of slack and no more', () => {
  expect(fastestStretches(trackOf([[999.9995, 300]]))).toHaveLength(1);
  expect(fastestStretches(trackOf([[999.998, 300]]))).toEqual([]);
  expect(fastestStretches([])).toEqual([]);
});

test('a stretch says whether it spans pauses, and where it starts', () => {
  expect(fastestStretches(trackOf([[600, 150], 'pause', [600, 180]]))).toEqual([
    { distanceM: 1000, seconds: 272, startM: 0, spansPauses: true }
  ]);
  expect(fastestStretches(trackOf([[600, 300], 'pause', [1000, 280]]))).toEqual(
    [{ distanceM: 1000, seconds: 280, startM: 600, spansPauses: false }]
  );
});

test('the rolling best equals trying every metre as the start', () => {
  const step = fc.oneof(
    {
      weight: 8,
      arbitrary: fc.tuple(
        fc.integer({ min: 1, max: 300 }),
        fc.integer({ min: 1, max: 120 })
      )
    },
    { weight: 1, arbitrary: fc.constantFrom([0, 30], 'pause') }
  );
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 5, maxLength: 60, size: 'max' }),
      steps => {
        const track = trackOf(steps);
        // When each whole metre was first reached, and when it was left for good.
        const [reached, left] = [[], []];
        track.slice(1).forEach((b, i) => {
          const a = track[i];
          const timeAt = m =>
            a.activeSec +
            ((b.activeSec - a.activeSec) * (m - a.metres)) /
              (b.metres - a.metres);
          for (let m = a.metres; m < b.metres; m++)
            [left[m], reached[m + 1]] = [timeAt(m), timeAt(m + 1)];
        });
        const expected = [1000, 5000, 10000]
          .filter(distanceM => distanceM <= left.length)
          .map(distanceM =>
            Math.min(
              ...left
                .slice(0, left.length - distanceM + 1)
                .map((from, m) => reached[m + distanceM] - from)
            )
          );
        expect(fastestStretches(track).map(({ seconds }) => seconds)).toEqual(
          expected.map(seconds => expect.closeTo(seconds, 6))
        );
      }
    ),
    { seed: 2, numRuns: 150 }
  );
});
