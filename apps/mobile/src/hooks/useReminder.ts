import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { oneAtATime } from '../lib/turnTaking';
import { renewReminder } from '../store/reminder';
import { useAppDispatch, useSetting } from './useAppStore';
import { useOnOpen } from './useOnOpen';
import { useServices } from './useServices';

const FIRST_TIME = '19:00';

function usePermission(): UseQueryResult<boolean> {
  const { reminder } = useServices();
  return useQuery({
    queryKey: ['notifications allowed'],
    queryFn: () => reminder.isAllowed(),
    networkMode: 'always',
  });
}

/** Keeps the system's schedule in step with the setting, the permission and the time zone. */
export function useReminderUpkeep(): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const [time] = useSetting('reminder_time');
  const { data: allowed, refetch } = usePermission();
  // Scheduling takes several calls, and must not end after a cancel that was asked for later.
  const [inTurn] = useState(oneAtATime);

  useOnOpen(refetch);
  useEffect(() => {
    const renew = (): Promise<void> => inTurn(() => dispatch(renewReminder()));
    void renew();
    return lifecycle.onForeground(renew);
  }, [dispatch, lifecycle, inTurn, time, allowed]);
}

interface ReminderSetting {
  time: string | null;
  setTime(time: string): void;
  switchTo(on: boolean): void;
  /** The time is saved, but the system will not show the reminder. */
  blocked: boolean;
  openSystemSettings(): void;
}

export function useReminderSetting(): ReminderSetting {
  const { reminder } = useServices();
  const [time, setTime] = useSetting('reminder_time');
  const { data: allowed, refetch } = usePermission();
  const { mutate: askPermission, isPending: asking } = useMutation({
    mutationFn: () => reminder.askPermission(),
    onSettled: () => refetch(),
    networkMode: 'always',
  });

  // A backup can switch the reminder on too, on a device that has never been asked.
  const isOn = time !== null;
  useEffect(() => {
    if (isOn) askPermission();
  }, [isOn, askPermission]);

  return {
    time,
    setTime,
    switchTo: on => setTime(on ? FIRST_TIME : null),
    blocked: isOn && allowed === false && !asking,
    openSystemSettings: () => reminder.openSystemSettings(),
  };
}
