import type { Settings } from '@fudemichi/study';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { ColorScope, SchemeContext } from '../theme/colors';

export function Themed({ theme, children }: PropsWithChildren<Pick<Settings, 'theme'>>): ReactNode {
  const services = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => services.applyTheme(theme), [services, theme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ColorScope>
        <View className="flex-1 bg-page">{children}</View>
      </ColorScope>
    </SchemeContext>
  );
}
