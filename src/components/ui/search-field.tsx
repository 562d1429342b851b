import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { View } from './styled';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  value,
  onChange
}: SearchFieldProps): ReactNode {
  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ paddingHorizontal: 42 }}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon glyph={Search} tone="quiet" size={18} />
      </View>
      {value !== '' && (
        <View className="absolute right-0">
          <IconButton
            label="Clear search"
            icon={X}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
