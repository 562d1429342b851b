import { useLayoutEffect, type ReactNode } from 'react';
import { Menu, type MenuItem } from '../ui/menu';
import { useNavigator } from './use-navigator';

interface ScreenHeaderProps {
  /** Replaces the title that the screen was registered with. */
  title?: string;
  menu?: { label: string; items: MenuItem[] };
}

/** Sets the native header's title and menu from inside a screen. */
export function ScreenHeader({ title, menu }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigator();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      headerRight: menu && (() => <Menu {...menu} />)
    });
  }, [navigation, title, menu]);
  return null;
}
