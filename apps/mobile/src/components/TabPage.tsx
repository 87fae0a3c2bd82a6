import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useColumn } from '../hooks/useColumn';
import { IconButton } from './IconButton';
import { SearchIcon, SettingsIcon } from './icons';
import { BarePage } from './Page';
import { Text } from './Text';

/** One of the four tabs: its title at the left, Search and Settings at the right. */
export function TabPage({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const navigation = useNavigation();
  const { margin } = useColumn();
  return (
    <BarePage>
      <View className="min-h-row flex-row items-center" style={{ paddingHorizontal: margin }}>
        <Text role="heading" type="headline" maxFontSizeMultiplier={1.5} className="flex-1">
          {title}
        </Text>
        <View className="-mr-2 flex-row">
          <IconButton
            icon={SearchIcon}
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={SettingsIcon}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      {children}
    </BarePage>
  );
}
