import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { ReorderList } from '@/components/ui/reorder-list';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { deleteActivity } from '@/state/history.actions';
import { hosts, hostsAround, settle } from '../support/native/layout';
import {
  mount,
  open,
  samplePhone,
  startUpperA,
  tap
} from '../support/native/mount';

const gestureOf = component =>
  screen.UNSAFE_getAllByType(component)[0].findByType(GestureDetector).props
    .gesture;

describe('a History row', () => {
  const rows = () => screen.getAllByRole('button', { name: /\d Jun/ });
  const row = () => rows()[0];
  const words = () =>
    rows().map(each =>
      hosts(({ type }) => type === 'Text', each).map(text => text.children)
    );

  test.each([
    [
      'its accessibility action',
      () =>
        fireEvent(row(), 'accessibilityAction', {
          nativeEvent: { actionName: row().props.accessibilityActions[0].name }
        })
    ],
    [
      'a swipe',
      () =>
        act(() =>
          fireGestureHandler(gestureOf(SwipeToDelete), [{ translationX: -150 }])
        )
    ]
  ])('is deleted by %s, with an undo', async (_, remove) => {
    await mount(await samplePhone());
    await open('History');
    const [newest] = words();
    remove();
    await settle();
    expect(words()).not.toContainEqual(newest);

    await tap('Undo');
    expect(words()).toContainEqual(newest);
  });

  test('stays undoable for its own full five seconds', async () => {
    const phone = await samplePhone();
    await mount(phone);
    const wait = ms => act(() => jest.advanceTimersByTime(ms));
    const [first, second] = phone.app.log.runs.all();
    act(() => deleteActivity(phone.app, first));
    wait(3000);
    act(() => deleteActivity(phone.app, second));
    const left = [1999, 1, 2999, 1].map(
      ms => [wait(ms), phone.toasts().length][1]
    );
    expect(left).toEqual([2, 1, 1, 0]);
  });
});

describe('a workout’s list', () => {
  beforeEach(async () => {
    const phone = await samplePhone();
    startUpperA(phone);
    await mount(phone);
    jest.clearAllMocks();
  });

  const outermost = () =>
    hosts(() => true, screen.UNSAFE_getByType(ReorderList))[0];

  test('has its gestures on the scroll view itself, or it could not scroll', () => {
    expect(outermost().type).toBe('RCTScrollView');
  });

  test('starts a drag only while the finger is still on the grip', async () => {
    const { onTouchesDown, onTouchesUp } = gestureOf(ReorderList)
      .toGestureArray()
      .at(-1).handlers;
    const { setNativeProps } = outermost().parent.parent.instance;
    async function pressGrip() {
      fireEvent(
        screen.getByTestId('Drag Bench Press', { hidden: true }),
        'pressIn'
      );
      await settle();
    }

    onTouchesDown();
    onTouchesUp();
    await pressGrip();
    expect(setNativeProps).not.toHaveBeenCalledWith({ scrollEnabled: false });

    onTouchesDown();
    await pressGrip();
    expect(setNativeProps).toHaveBeenCalledWith({ scrollEnabled: false });
  });

  test('keeps touches off a resting field on Android, and never off one in use', () => {
    const field = screen.getAllByLabelText('Set 1 weight')[0];
    const covers = () =>
      hosts(({ props }) => props.onClick, hostsAround(field)[0]);
    const count = Platform.OS === 'android' ? 1 : 0;
    covers().forEach(cover => fireEvent.press(cover));
    expect(field.parent.instance.focus).toHaveBeenCalledTimes(count);

    fireEvent(field, 'focus');
    expect(covers()).toHaveLength(0);
  });
});
