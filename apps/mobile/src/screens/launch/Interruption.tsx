import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CircleAlertIcon } from '../../components/icons';
import { Notice, type NoticeProps } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';

/** Fills the screen when the app cannot go on. It may come before the splash has gone. */
export function Interruption(notice: Omit<NoticeProps, 'icon'>): ReactNode {
  const { lifecycle } = useServices();
  useEffect(() => lifecycle.hideSplash(), [lifecycle]);
  return (
    <ScrollView contentContainerClassName="grow justify-center py-6">
      <Notice icon={CircleAlertIcon} {...notice} />
    </ScrollView>
  );
}
