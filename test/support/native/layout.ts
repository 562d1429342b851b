import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet, View } from 'react-native';
import { WINDOW } from './window';

const { width, height } = WINDOW.frame;
const ROW_HEIGHT = 72;

export const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

/** The native views that pass a test. */
export const hosts = (test, root = screen.UNSAFE_root) =>
  root.findAll(node => typeof node.type === 'string' && test(node));

/** The native views around a view, innermost first. */
export function hostsAround({ parent }) {
  if (!parent) return [];
  const outer = hostsAround(parent);
  return typeof parent.type === 'string' ? [parent, ...outer] : outer;
}

// Nothing is laid out here, so a view fills the window or is one row high.
function heightOf(view) {
  const { flex, bottom, height: given } = styleOf(view);
  if (typeof given === 'number') return given;
  return flex || bottom === 0 ? height : ROW_HEIGHT;
}

View.prototype.measure = function (done) {
  done(0, 0, width, heightOf(this), 0, 0);
};
View.prototype.measureLayout = function (_relativeTo, done) {
  done(0, 0, width, heightOf(this));
};

const laidOut = new WeakSet();

function layOut() {
  for (const view of hosts(
    each =>
      (each.props.onLayout || each.props.onContentSizeChange) &&
      !laidOut.has(each)
  )) {
    laidOut.add(view);
    const layout = { x: 0, y: 0, width, height: heightOf(view) };
    view.props.onLayout?.({ nativeEvent: { layout } });
    view.props.onContentSizeChange?.(width, height / 2);
  }
}

/** Lets layouts, animations and whatever they set off run their course. */
export async function settle() {
  for (let round = 0; round < 3; round++) {
    await act(async () => {
      layOut();
      jest.advanceTimersByTime(400);
    });
  }
}

/** Opens the keyboard to a height, or with 0 closes it. */
export function setKeyboard(to) {
  const change = to > 0 ? 'Show' : 'Hide';
  act(() => {
    for (const tense of ['Will', 'Did'])
      DeviceEventEmitter.emit(`KeyboardController::keyboard${tense}${change}`, {
        height: to
      });
  });
}
