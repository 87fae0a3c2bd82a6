import { DefaultTheme, type Theme } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { SchemeContext } from '../theme/colors';
import { roles } from '../theme/tokens';

export function useNavigationTheme(): Theme {
  const scheme = use(SchemeContext);
  return useMemo(() => {
    const { accent, page, ink, hairline, wrong } = roles[scheme];
    return {
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: accent,
        background: page,
        card: page,
        text: ink,
        border: hairline,
        notification: wrong,
      },
    };
  }, [scheme]);
}
