import * as DropdownMenu from '@rn-primitives/dropdown-menu';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOW } from '@/theme/palette';
import { ThemeScope } from '@/theme/theme-scope';
import { Icon, type Glyph } from './icon';
import { ICON_TARGET } from './icon-button';
import { useCoversScreen } from './overlay.store';
import { Pressable, View } from './styled';
import { Text } from './text';

export interface MenuItem {
  label: string;
  icon: Glyph;
  danger?: boolean;
  onPress: () => void;
}

interface MenuProps extends PropsWithChildren {
  label: string;
  items: MenuItem[];
  /** With children, the look of a trigger other than the three dots. */
  triggerClassName?: string;
}

function Items({ items }: Pick<MenuProps, 'items'>): ReactNode {
  useCoversScreen();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <DropdownMenu.Content
      asChild
      align="end"
      insets={{ top: top + 8, bottom: bottom + 8, left: 12, right: 12 }}
    >
      <View>
        <ThemeScope>
          <View
            className="min-w-52 overflow-hidden rounded-md border border-border bg-card"
            style={SHADOW}
          >
            {items.map(({ label, icon, danger, onPress }) => (
              <DropdownMenu.Item
                asChild
                key={label}
                // After the menu has gone, so that it hands no state to a dialog.
                onPress={() => setTimeout(() => onPress())}
              >
                <Pressable className="min-h-12 flex-row items-center gap-3 px-4 active:opacity-50">
                  <Icon
                    glyph={icon}
                    size={18}
                    tone={danger ? 'danger' : 'quiet'}
                  />
                  <Text variant="medium" tone={danger ? 'danger' : 'ink'}>
                    {label}
                  </Text>
                </Pressable>
              </DropdownMenu.Item>
            ))}
          </View>
        </ThemeScope>
      </View>
    </DropdownMenu.Content>
  );
}

export function Menu({
  label,
  items,
  triggerClassName = ICON_TARGET,
  children
}: MenuProps): ReactNode {
  const trigger = useRef<DropdownMenu.TriggerRef>(null);
  return (
    <DropdownMenu.Root onOpenChange={open => open && Keyboard.dismiss()}>
      <DropdownMenu.Trigger
        asChild
        ref={trigger}
        role="button"
        aria-label={label}
        // In a browser, the menu opens by itself for a mouse but not for a finger.
        onPress={() => Platform.OS === 'web' && trigger.current?.open()}
      >
        <Pressable className={triggerClassName}>
          {children ?? <Icon glyph={Ellipsis} />}
        </Pressable>
      </DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        {/* A browser closes the menu on an outside tap by itself. */}
        <DropdownMenu.Overlay
          accessible={false}
          style={Platform.OS !== 'web' && StyleSheet.absoluteFill}
        >
          <Items items={items} />
        </DropdownMenu.Overlay>
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}
