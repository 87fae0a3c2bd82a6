import { use, type ReactNode } from 'react';
import type { TimePickerProps } from '../../src/device/services';
import { SchemeContext } from '../../src/theme/colors';
import { radii, roles, sizes, space, typeScale } from '../../src/theme/tokens';

export function BrowserTimePicker({ time, label, onChange }: TimePickerProps): ReactNode {
  const colorScheme = use(SchemeContext);
  const style = {
    colorScheme,
    color: roles[colorScheme].ink,
    background: roles[colorScheme].sunken,
    fontFamily: typeScale.strong.fontFamily,
    fontSize: typeScale.strong.fontSize,
    border: 0,
    minHeight: sizes.target,
    paddingInline: space[3],
    borderRadius: radii.field,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
