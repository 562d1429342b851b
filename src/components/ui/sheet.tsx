import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPRING } from '@/theme/motion';
import { IconButton } from './icon-button';
import { InSheetContext } from './input';
import { useCoversScreen } from './overlay.store';
import { View } from './styled';
import { Text } from './text';

interface SheetProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Takes the whole height, for content that scrolls by itself. */
  tall?: boolean;
  /** Stops a swipe or a tap outside from closing it, so `onClose` can ask. */
  guarded?: boolean;
}

const FULL_HEIGHT = ['100%'];
const SLIDE = { ...SPRING, overshootClamping: true };

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View className="pointer-events-none rounded-t-xl bg-card" style={style} />
  );
}

function Handle(): ReactNode {
  return (
    <View className="items-center pt-2">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

function Backdrop(
  props: BottomSheetBackdropProps & { pressBehavior?: 'collapse' }
): ReactNode {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      {...props}
    />
  );
}

/** A sheet has one height, so collapsing it leaves it where it is. */
function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior="collapse" />;
}

function Content({ title, onClose, tall, children }: SheetProps): ReactNode {
  useCoversScreen();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className={tall ? 'flex-1' : undefined}
    >
      <View className="flex-row items-center pr-1 pb-1 pl-4">
        <Text role="heading" variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton label="Close" icon={X} onPress={onClose} />
      </View>
      <InSheetContext value>
        {tall ? children : <View className="gap-4 px-4">{children}</View>}
      </InSheetContext>
    </View>
  );
}

function TallContent(props: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The sheet then ends at the keyboard, which covers the home bar.
  const typing = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <View className="flex-1" style={{ paddingBottom: typing ? 0 : bottom }}>
      <Content {...props} />
    </View>
  );
}

/** Its content is drawn outside the navigators, so it cannot use their hooks. */
export function Sheet(props: SheetProps): ReactNode {
  const { open, onClose, tall, guarded } = props;
  const sheet = useRef<BottomSheetModal>(null);
  const showing = useRef(false);
  const insets = useSafeAreaInsets();
  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (open === showing.current) return;
    showing.current = open;
    Keyboard.dismiss();
    sheet.current?.[open ? 'present' : 'dismiss']();
  }, [open]);

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      onBack
    );
    return () => subscription.remove();
  }, [open]);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={() => {
        // Still marked as showing: the user closed it, and not the `open` prop.
        if (!showing.current) return;
        showing.current = false;
        onClose();
      }}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      topInset={insets.top + 12}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!tall}
      enablePanDownToClose={!guarded}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backgroundComponent={Background}
      handleComponent={Handle}
      backdropComponent={guarded ? InertBackdrop : Backdrop}
    >
      {tall ? (
        <TallContent {...props} />
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        >
          <Content {...props} />
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
