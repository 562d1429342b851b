import { playLocationScript } from '../../dev/report/location-script';
import { summarise } from '../../dev/report/summarise';
import { openPhone } from '../support/phone';
import expected from '../fixtures/tracks/expected.json';
import { readFileSync } from 'node:fs';

test.each(expected.map(sample => [sample.files[0], sample.expect]))(
  '%s goes through the recorder',
  (file, { runs, distanceM, durationSec, runBests }) => {
    const phone = openPhone();
    playLocationScript(
      phone,
      readFileSync(`test/fixtures/tracks/${file}`, 'utf8')
    );
    const report = summarise(phone.app.log);
    expect(report).toMatchObject({
      runs,
      durationSec,
      distanceM: expect.closeTo(distanceM, 0)
    });
    expect(report.runBests).toEqual(runBests);
  }
);

test('an entry that is neither a fix nor an action is named', () => {
  expect(() =>
    playLocationScript(openPhone(), '[{"t":0,"action":"start"},{"t":1}]')
  ).toThrow('Entry 2');
});
