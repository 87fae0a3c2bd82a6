import { MINUTE_MS } from '@fudemichi/study';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';

const minuteOf = (millis: number): number => millis - (millis % MINUTE_MS);

/** The present minute, renewed as it turns (so at midnight too) and on return to the foreground. */
export function useNow(): number {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => minuteOf(clock.now()));

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const renew = (): void => {
        const present = clock.now();
        setNow(minuteOf(present));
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
