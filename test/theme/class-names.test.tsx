import '@/theme/global.css';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { Pressable, View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';
import { PALETTES } from '@/theme/palette';
import { ThemeScope } from '@/theme/theme-scope';
import { FACES } from '@/theme/typography';
import { styleOf } from '../support/native/layout';
import { usedClasses } from './used-classes';

/** Keeps a browser from scrolling under the drag grip. */
const WEB_ONLY = ['touch-none'];
const CLASSES = usedClasses();

beforeEach(() => void render(<View />, { wrapper: ThemeScope }));

function resolve(className) {
  screen.rerender(
    <Pressable key={className} testID="view" className={className} />
  );
  fireEvent(screen.getByTestId('view'), 'pressIn');
  return styleOf(screen.getByTestId('view'));
}

/** A native view takes numbers, percentages, keywords and colours. */
const isUsable = value =>
  Number.isFinite(value) ||
  (typeof value === 'string' && /^(-?[\d.]+%|[a-z-]+|#\w+)$/.test(value));

test('class names are found in strings, constants, conditions and variants', () => {
  expect(CLASSES).toEqual(
    expect.arrayContaining(['bg-page', 'min-h-14', 'bg-raised', 'opacity-40'])
  );
});

test('every class name in src/ gives a phone a style', () => {
  const lost = CLASSES.filter(name => {
    const values = Object.values(resolve(name));
    return values.length === 0 || !values.every(isUsable);
  });
  expect(lost).toEqual(WEB_ONLY);
});

test('the compiler warns about none of them', () => {
  // Tailwind also takes words such as "table" in our code for class names.
  const used = rule =>
    CLASSES.includes(rule.selector.replace(/^\.|\\|:active$/g, ''));
  expect(globalThis.cssWarnings(used)).toEqual({
    properties: ['touch-action']
  });
});

test('lengths are the same as in a browser', () => {
  expect(resolve('min-h-12 rounded-md gap-0.5 max-w-[50%]')).toEqual({
    minHeight: 48,
    borderRadius: 12,
    gap: 2,
    maxWidth: '50%'
  });
});

test('colours follow the system as it changes between light and dark', () => {
  const names = CLASSES.filter(name => name.startsWith('bg-'));
  const swatches = names.map(name => (
    <View key={name} testID={name} className={`${name} border-border`} />
  ));
  for (const scheme of ['light', 'dark', 'light']) {
    useColorScheme.mockReturnValue(scheme);
    screen.rerender(<>{swatches}</>);
    for (const name of names) {
      expect(styleOf(screen.getByTestId(name))).toEqual({
        backgroundColor: PALETTES[scheme][name.slice('bg-'.length)],
        borderColor: PALETTES[scheme].border
      });
    }
  }
});

test('a text keeps its face and tone beside its class names', () => {
  screen.rerender(
    <Text tone="quiet" className="pt-3">
      Rest
    </Text>
  );
  expect(screen.getByText('Rest')).toHaveStyle({
    fontFamily: FACES.regular,
    color: PALETTES.light.quiet,
    paddingTop: 12
  });
});

test('text that shrinks to fit has no line height to stop it from fitting', () => {
  screen.rerender(<Text variant="readout">1:02:03</Text>);
  const text = screen.getByText('1:02:03');
  expect(text).toHaveProp('adjustsFontSizeToFit', true);
  expect(styleOf(text)).not.toHaveProperty('lineHeight');
});
