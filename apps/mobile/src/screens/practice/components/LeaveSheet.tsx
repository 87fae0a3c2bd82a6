import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';

/** Asks before the close button, or Android's back button, ends the session. */
export const LeaveSheet = memo(({ asks }: { asks: boolean }): ReactNode => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(asks, ({ data }) => setLeaving(data.action));

  const stay = (): void => setLeaving(null);
  const leave = (): void => {
    stay();
    if (leaving) navigation.dispatch(leaving);
  };

  return (
    <Sheet
      open={leaving !== null}
      title="Leave this session?"
      message="What you have written so far is saved."
      onCancel={stay}
    >
      <Button label="Keep writing" onPress={stay} />
      <Button kind="plain" label="Leave" onPress={leave} />
    </Sheet>
  );
});
