import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorScope } from '../theme/colors';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  open: boolean;
  title: string;
  message: string;
  /** A tap outside the sheet, or Android's back button. */
  onCancel(): void;
}

/** Asks for a decision. Its children are the buttons. */
export function Sheet({ open, title, message, onCancel, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={open}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <ColorScope>
        <View className="flex-1 items-center justify-end">
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onCancel}
            className="absolute inset-0 bg-veil"
          />
          <View
            className="max-h-[85%] w-full max-w-sheet rounded-t-sheet bg-raised"
            style={{ paddingBottom: insets.bottom }}
          >
            <ScrollView alwaysBounceVertical={false}>
              <View className="gap-3 px-5 pb-4 pt-6">
                <Text role="heading" type="title">
                  {title}
                </Text>
                <Text type="prose" tone="soft-ink" className="pb-2">
                  {message}
                </Text>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </ColorScope>
    </Modal>
  );
}
