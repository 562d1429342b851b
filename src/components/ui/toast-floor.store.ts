import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { create } from 'zustand';

/** How far up the window toasts begin, to clear the tab bar and the footer. */
export const useToastFloor = create(() => ({ below: 0, footer: 0 }));

/** Sets that floor for as long as the calling screen is in view. */
export function useSetsToastFloor(below: number, footer: number): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const publish = (): void => useToastFloor.setState({ below, footer });
    if (navigation?.isFocused() ?? true) publish();
    return navigation?.addListener('focus', publish);
  }, [below, footer, navigation]);
}
