import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Pressable, View } from '@/components/ui/styled';
import { Text } from '@/components/ui/text';

interface HeadlineBestProps {
  label: string;
  value: string;
  /** Where it came from. */
  source: string;
  /** How it was worked out. */
  method?: string;
  onPress: () => void;
}

/** A screen's one large figure. It opens the workout or run that set it. */
export function HeadlineBest({
  label,
  value,
  source,
  method,
  onPress
}: HeadlineBestProps): ReactNode {
  return (
    <Pressable
      role="button"

      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-50"
    >
      <View className="flex-1">
        <Text variant="overline" tone="quiet">
          {label}
        </Text>
        <Text variant="figure" tone="accent">
          {value}
        </Text>
        <Text variant="medium">{source}</Text>
        {method ? (
          <Text variant="small" tone="quiet" className="pt-0.5">
            {method}
          </Text>
        ) : null}
      </View>
      <Icon glyph={ChevronRight} tone="quiet" size={18} />
    </Pressable>
  );
}
