import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '@/theme/theme-scope';
import { View } from './styled';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  detail,
  value,
  onChange
}: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <View className="flex-1">
        <Text
          variant="medium"
          suppressHighlighting
          onPress={() => onChange(!value)}
          className={detail ? 'pt-2' : 'py-3'}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="small" tone="quiet" className="pb-2">
            {detail}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: palette.quiet, true: palette.fill }}
        thumbColor={palette.white}
        // The browser's switch has a colour of its own for the thumb when on.
        {...{ activeThumbColor: palette.white }}
      />
    </View>
  );
}
