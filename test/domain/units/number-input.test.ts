import { RANGES } from '@/domain/limits';
import {
  loadRule,
  numberText,
  readNumber,
  REPS_RULE
} from '@/domain/units/number-input';

const kg = loadRule('kg');
const lb = loadRule('lb');

test.each(['65,5', ' 65.5 ', '065.50'])('%p is 65.5', text => {
  expect(readNumber(text, kg)).toEqual({ value: 65.5 });
});

test.each(['1,2,3', '100abc', '-5', '1e3', '.', '1 0'])(
  '%p is refused',
  text => {
    expect(readNumber(text, kg)).toEqual({
      error: 'Enter a number, like 62.5'
    });
  }
);

test('reps are whole', () => {
  expect(readNumber('5.5', REPS_RULE)).toEqual({
    error: 'Enter a whole number'
  });
});

test('a limit is named in the unit being typed, and is itself accepted', () => {
  expect(readNumber('2250', lb)).toEqual({ error: 'Enter 0–2204.62 lb' });
  expect(readNumber('2204.62', lb).value).toBeCloseTo(1000, 2);
});

test('a blank field is null unless it is required', () => {
  expect(readNumber(' ', kg)).toEqual({ value: null });
  expect(readNumber('', { ...kg, required: true })).toEqual({
    error: 'Enter 0–1000 kg'
  });
});

test('135 lb is still 135 after a switch to kg and back', () => {
  const stored = readNumber('135', lb).value;
  const resaved = readNumber(numberText(stored, kg), kg, stored).value;
  expect(numberText(resaved, lb)).toBe('135');
});

test('a 13.75 kg target shows as 13.75', () => {
  expect(numberText(13.75, kg)).toBe('13.75');
});

test('an untouched field keeps its stored value', () => {
  expect(readNumber('220.46', lb, 100)).toEqual({ value: 100 });
  const miles = { range: RANGES.manualRunM, unit: 'mi' };
  expect(readNumber('6.21', miles, 10000)).toEqual({ value: 10000 });
});
