import { useEffect, useState } from 'react';

/** Turns true once the component has been on screen for that long. */
export function useHasLasted(millis: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), millis);
    return () => clearTimeout(timer);
  }, [millis]);
  return lasted;
}
