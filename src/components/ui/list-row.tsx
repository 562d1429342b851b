import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps } from 'react-native';
import type { Tone } from '@/theme/palette';
import { Icon, type Glyph } from './icon';
import { Pressable, View } from './styled';
import { Text } from './text';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleTone?: Tone;
  detail?: string;
  /** A figure on the right, with a smaller line below it. */
  value?: string;
  valueDetail?: string;
  valueDetailTone?: Tone;
  icon?: Glyph;
  /** The detail is only the first line of something longer. */
  preview?: boolean;
  onPress?: () => void;
  /** What a press is shown to do. Null shows nothing. */
  pressIcon?: Glyph | null;
  /** A control of its own at the end of the row. */
  trailing?: ReactNode;
}

const ROW = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  titleTone,
  detail,
  value,
  valueDetail,
  valueDetailTone = 'quiet',
  icon,
  preview,
  onPress,
  trailing,
  pressIcon = trailing ? null : ChevronRight,
  ...accessibility
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && (
        <View className="h-10 w-10 items-center justify-center rounded-md bg-inset">
          <Icon glyph={icon} tone={titleTone} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="medium" tone={titleTone}>
          {title}
        </Text>
        {detail ? (
          <Text
            variant="small"
            tone="quiet"
            numberOfLines={preview ? 1 : undefined}
            testID={preview ? 'Preview' : undefined}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <View className="max-w-[50%] items-end gap-0.5">
          <Text variant="strong" className="text-right">
            {value}
          </Text>
          {valueDetail ? (
            <Text variant="small" tone={valueDetailTone} className="text-right">
              {valueDetail}
            </Text>
          ) : null}
        </View>
      ) : null}
      {onPress && pressIcon && (
        <Icon glyph={pressIcon} tone="quiet" size={18} />
      )}
    </>
  );
  return (
    <View className="flex-row items-center border-b border-border">
      {onPress ? (
        <Pressable
          role="button"

          onPress={() => onPress()}
          className={`${ROW} active:opacity-50`}
          {...accessibility}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={ROW}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
