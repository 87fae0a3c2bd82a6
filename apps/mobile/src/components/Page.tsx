import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '../hooks/useColumn';
import { space } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ArrowLeftIcon } from './icons';
import { Text } from './Text';

function HeaderBar({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const inView = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { margin } = useColumn();
  return (
    <View className="bg-bar" style={{ paddingTop: top, paddingHorizontal: margin - space[3] }}>
      {inView && <StatusBar barStyle="light-content" />}
      <View className="min-h-row flex-row items-center gap-1 py-1">
        <IconButton icon={ArrowLeftIcon} label="Back" tone="on-bar" onPress={navigation.goBack} />
        {typeof children === 'string' ? (
          <Text role="heading" type="title" tone="on-bar" className="flex-1">
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const FILL = { flex: 1 };

interface Props extends PropsWithChildren {
  /** The title, or controls to stand in its place. */
  title: ReactNode;
}

/** An inner screen: the green bar, then a body such as `Scroll`, then perhaps a `Footer`. */
export function Page({ title, children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL}>
      <HeaderBar>{title}</HeaderBar>
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen with no bar, clear of the status bar. */
export function BarePage({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}
