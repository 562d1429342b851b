import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';

import {
  KeyboardAwareScrollView,
  KeyboardStickyView
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from './styled';
import { Text } from './text';
import { useSetsToastFloor } from './toast-floor.store';

/** Keeps a focused field and its error clear of a footer above the keyboard. */
export const FOOTER_CLEARANCE = 112;

/** What every scrolling list on a screen shares. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 24 },
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false
} as const;

interface ScreenProps extends PropsWithChildren {
  /** The large title of a tab's first screen, which has no native header. */
  title?: string;
  titleAction?: ReactNode;
  /** Off where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** The main actions, side by side above the keyboard and the safe area. */
  footer?: ReactNode;
}

export function Screen({
  title,
  titleAction,
  scrolls = true,
  footer,
  children
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const belowFooter = tabBarHeight ?? insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  useSetsToastFloor(belowFooter, footer ? footerHeight : 0);
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: title ? insets.top : 0, paddingBottom: bottomInset }}
    >
      {title ? (
        <View className="min-h-16 flex-row items-center justify-between gap-2 pt-2 pr-1 pl-4">
          <Text role="heading" variant="display" className="shrink">
            {title}
          </Text>
          {titleAction}
        </View>
      ) : null}
      {scrolls ? (
        <KeyboardAwareScrollView
          {...LIST_PROPS}
          tabIndex={0}
          bottomOffset={FOOTER_CLEARANCE}
          contentContainerStyle={[
            LIST_PROPS.contentContainerStyle,
            { flexGrow: 1, gap: 16, paddingTop: 8 }
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: belowFooter }}>
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            className="flex-row gap-2 border-t border-border bg-page px-4 py-3"
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
