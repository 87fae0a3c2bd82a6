import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  percent: number;
  fading?: boolean;
}

/** The progress bar. */
export function Meter({ label, percent, fading }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-meter overflow-hidden rounded-full bg-sunken"
    >
      <View
        className={`h-full rounded-full ${fading ? 'bg-fading' : 'bg-accent'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

/** A short bar with its figure, for the end of a row. */
export function SmallMeter(meter: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="w-row">
        <Meter {...meter} />
      </View>
      <Text tone="soft-ink" className="min-w-10 text-right">
        {Math.round(meter.percent)}%
      </Text>
    </View>
  );
}
