/** A real time zone as an `offsetAt`, whatever zone the tests run in. */
export function zone(timeZone) {
  const format = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset'
  });
  return instant => {
    const [, sign, hours, minutes] =
      /([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
    const ahead = sign ? Number(hours) * 60 + Number(minutes) : 0;
    return sign === '-' ? -ahead : ahead;
  };
}
