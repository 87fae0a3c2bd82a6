import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View, type AccessibilityProps } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { useColors } from '../theme/colors';
import { ChevronRightIcon, type LucideIcon } from './icons';
import { Pictogram } from './Pictogram';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface RowProps extends PropsWithChildren, AccessibilityProps {
  title?: string;
  detail?: string;
  tone?: ColorRole;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A tag or a figure. It drops below the title when large text leaves no room beside it. */
  aside?: ReactNode;
  /** A mark at the very end. A row that leads somewhere and has no aside gets a chevron. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the row's own target. */
  control?: ReactNode;
  /** Given for a row that does something in place. It has no chevron, and spins while it works. */
  busy?: boolean;
  hairline?: boolean;
  testID?: string;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  tone,
  icon,
  leading,
  aside,
  trailing,
  control,
  busy,
  hairline = true,
  onPress,
  children,
  ...accessibility
}: RowProps): ReactNode {
  const colors = useColors();
  const leadsOn = onPress && !aside && !control && busy === undefined;
  const layout = 'min-h-row flex-1 flex-row items-center gap-3 py-3';
  const words = (
    <View className={aside ? 'grow basis-column' : 'flex-1'}>
      {title ? (
        <Text type="strong" tone={tone}>
          {title}
        </Text>
      ) : null}
      {children}
      {detail ? <Text tone="soft-ink">{detail}</Text> : null}
    </View>
  );
  const content = (
    <>
      {icon && <Pictogram icon={icon} tone={tone ?? 'soft-ink'} />}
      {leading}
      {aside ? (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          {words}
          {aside}
        </View>
      ) : (
        words
      )}
      {trailing === undefined && leadsOn && <Pictogram icon={ChevronRightIcon} tone="soft-ink" />}
      {busy ? <ActivityIndicator color={colors['soft-ink']} /> : trailing}
    </>
  );
  return (
    <View className={`flex-row items-center ${hairline ? 'border-b border-hairline' : ''}`}>
      {onPress ? (
        <Tappable aria-busy={busy} className={layout} onPress={() => onPress()} {...accessibility}>
          {content}
        </Tappable>
      ) : (
        <View className={layout} {...accessibility}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
}
