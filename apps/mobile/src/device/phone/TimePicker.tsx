import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { useColors } from '../../theme/colors';
import { typeScale } from '../../theme/tokens';
import type { TimePickerProps } from '../services';

/** iOS has a compact control of its own. Android has only a dialog, so there a button opens it. */
export function TimePicker({ time, label, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();

  // The pickers deal in moments. In UTC every time of day exists, whatever the date.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${time}:00Z`),
    onValueChange: (_event: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={label}
      />
    );
  }

  const is24Hour = uses24HourClock();
  const shown = is24Hour
    ? time
    : picker.value.toLocaleTimeString('en-US', {
        timeZone: 'UTC',
        hour: 'numeric',
        minute: '2-digit',
      });
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      className="min-h-target justify-center rounded-field bg-sunken px-3 active:opacity-80"
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
    >
      <Text style={{ ...typeScale.strong, color: colors.ink }}>{shown}</Text>
    </Pressable>
  );
}
