import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps
} from 'react-native';
import { usePalette } from '@/theme/theme-scope';
import { TYPE } from '@/theme/typography';

export const InSheetContext = createContext(false);

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** Only a `card` input has a border at rest. */
  surface?: 'card' | 'inset' | 'none';
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    minWidth: 0,
    borderWidth: 1,
    borderRadius: 12,
    paddingHorizontal: 12,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid'
  },
  multiline: {
    minHeight: 88,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top'
  }
});

/** The one text input. A sheet needs its own kind to stay above the keyboard. */
export function Input({
  label,
  invalid,
  surface = 'card',
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  // The sheet's input throws on blur in a browser.
  const Native =
    use(InSheetContext) && Platform.OS !== 'web'
      ? (BottomSheetTextInput as unknown as typeof TextInput)
      : TextInput;
  const restingBorder = surface === 'card' ? palette.border : 'transparent';
  return (
    <Native
      aria-label={label}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      // Android paints this behind selected text as it is; iOS thins it first.
      selectionColor={
        Platform.OS === 'android' ? `${palette.accent}55` : palette.accent
      }
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline ? [TYPE.body, styles.multiline] : TYPE.input,
        {
          color: palette.ink,
          backgroundColor:
            surface === 'none' ? 'transparent' : palette[surface],
          borderColor: invalid
            ? palette.danger
            : focused
              ? palette.accent
              : restingBorder
        },
        style
      ]}
      {...props}
    />
  );
}
