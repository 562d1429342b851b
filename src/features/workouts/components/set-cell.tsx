import { memo, useState, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { Input } from '@/components/ui/input';
import { Pressable, View } from '@/components/ui/styled';
import type { SetField } from '@/domain/lifting/draft.types';
import { readField, valueText } from '@/domain/lifting/set-fields';
import type { WeightUnit } from '@/domain/units/units';
import { COMPACT_TEXT_SCALE } from '@/theme/typography';

interface SetCellProps {
  label: string;
  field: SetField;
  unit: WeightUnit;
  value: number | null;
  placeholder: number | null;
  refused: string | undefined;
  invalid: boolean;
  done: boolean;
  onType: (field: SetField, text: string) => void;
  onFocusChange: (field: SetField | null) => void;
  input: RefObject<TextInput | null>;
  /** Where the keyboard's Next key leads. */
  next?: RefObject<TextInput | null>;
}

const styles = StyleSheet.create({
  cell: { minHeight: 44, paddingHorizontal: 0, textAlign: 'center' }
});

export const SetCell = memo(function SetCell({
  label,
  field,
  unit,
  value,
  placeholder,
  refused,
  invalid,
  done,
  onType,
  onFocusChange,
  input,
  next
}: SetCellProps): ReactNode {
  // What is being typed stays as typed ("62," or "130") until the user leaves.
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const current =
    typed !== null && readField(field, typed, unit).value === value;
  return (
    <View className="flex-1">
      <Input
        ref={input}
        label={label}
        value={refused ?? (current ? typed : valueText(field, value, unit))}
        placeholder={
          valueText(field, placeholder, unit) ||
          (field === 'durationSec' ? 'm:ss' : '')
        }
        onChangeText={text => {
          setTyped(text);
          onType(field, text);
        }}
        onFocus={() => {
          setFocused(true);
          onFocusChange(field);
        }}
        onBlur={() => {
          setTyped(null);
          setFocused(false);
          onFocusChange(null);
        }}
        enterKeyHint={next ? 'next' : 'done'}
        onSubmitEditing={() => next?.current?.focus()}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        inputMode={field === 'weightKg' ? 'decimal' : 'numeric'}
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        invalid={invalid}
        surface={done ? 'none' : 'inset'}
        style={styles.cell}
      />
      {Platform.OS === 'android' && !focused && (
        // Android's centred field keeps any scroll or swipe that starts on it.
        <Pressable
          accessible={false}
          focusable={false}
          onPress={() => input.current?.focus()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
