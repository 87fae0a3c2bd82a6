import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { BellIcon, ClockIcon } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useReminderSetting } from '../../../hooks/useReminder';
import { useServices } from '../../../hooks/useServices';
import { NoteBelowRow } from './NoteBelowRow';

export function ReminderSection(): ReactNode {
  const { TimePicker } = useServices();
  const { time, setTime, switchTo, blocked, openSystemSettings } = useReminderSetting();
  return (
    <Section title="Reminder">
      <SwitchRow
        icon={BellIcon}
        title="Daily reminder"
        detail="One quiet note a day"
        on={time !== null}
        onChange={switchTo}
      />
      {time !== null && (
        <Row
          icon={ClockIcon}
          title="Time"
          aside={<TimePicker label="Reminder time" time={time} onChange={setTime} />}
        />
      )}
      {blocked && (
        <NoteBelowRow message="Allow notifications in system settings">
          <Button kind="plain" label="Open system settings" onPress={openSystemSettings} />
        </NoteBelowRow>
      )}
    </Section>
  );
}
