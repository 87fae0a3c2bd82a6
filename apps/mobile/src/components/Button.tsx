import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/colors';
import type { ColorRole } from '../theme/tokens';
import type { LucideIcon } from './icons';
import { Pictogram } from './Pictogram';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  main: { ground: 'bg-accent active:bg-accent-pressed', tone: 'on-accent' },
  plain: { ground: 'bg-sunken', tone: 'ink' },
  destructive: { ground: 'bg-wrong-tint', tone: 'wrong' },
} satisfies Record<string, { ground: string; tone: ColorRole }>;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, disabled, busy }: Props): ReactNode {
  const colors = useColors();
  const { ground, tone } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-button flex-row items-center justify-center gap-2 rounded-button px-3 py-2 ${ground} ${disabled ? 'opacity-40' : ''}`}
    >
      {busy && <ActivityIndicator color={colors[tone]} />}
      {!busy && icon && <Pictogram icon={icon} size="small" tone={tone} />}
      <Text type="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

/** Buttons side by side, or one above the other when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        button => button && <View className="min-w-[50%] max-w-full grow p-1">{button}</View>,
      )}
    </View>
  );
}
