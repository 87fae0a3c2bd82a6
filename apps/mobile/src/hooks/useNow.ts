import { MINUTE_MS } from '@fudemichi/study';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

const minuteOf = (millis: number): number => Math.floor(millis / MINUTE_MS);

/** The time, renewed on each new minute (so at midnight too) and on return to the foreground. */
export function useNow(): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const renew = (): void => {
        const present = clock.now();
        setNow(shown => (minuteOf(shown) === minuteOf(present) ? shown : present));
        clearTimeout(timer);
        timer = setTimeout(renew, MINUTE_MS - (present % MINUTE_MS));
      };
      renew();
      const unsubscribe = lifecycle.onForeground(renew);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [clock, lifecycle]),
  );

  return now;
}
