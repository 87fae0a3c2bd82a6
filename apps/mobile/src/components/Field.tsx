import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../theme/colors';
import { typeScale } from '../theme/tokens';
import { Text } from './Text';

/** Bare text entry in the app's type. It has no line height, which iOS would set off-centre. */
export function Input(props: Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }): ReactNode {
  const colors = useColors();
  const { fontFamily, fontSize } = typeScale.prose;
  return (
    <TextInput
      autoCapitalize="none"
      placeholderTextColor={colors['soft-ink']}
      cursorColor={colors.accent}
      style={{ fontFamily, fontSize, color: colors.ink }}
      {...props}
    />
  );
}

interface Props extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  error?: string | null;
}

export function Field({ label, error, ...input }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <Text type="label" tone="soft-ink">
        {label}
      </Text>
      <Input
        aria-label={label}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-field border bg-sunken p-3 ${input.multiline ? 'h-column' : 'min-h-button'} ${error ? 'border-wrong' : 'border-hairline'}`}
        {...input}
      />
      {error ? (
        <Text role="alert" tone="wrong">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
