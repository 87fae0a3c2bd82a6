import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { Input } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { KeyboardIcon, PencilLineIcon, XIcon } from '../../../components/icons';

interface Props {
  query: string;
  drawing: boolean;
  onChange(query: string): void;
  onFocus(): void;
  onDraw(): void;
}

export function SearchField({ query, drawing, onChange, onFocus, onDraw }: Props): ReactNode {
  const field = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    field.current?.focus();
  };
  return (
    <>
      <View className="flex-1 flex-row items-center rounded-field bg-raised">
        <Input
          ref={field}
          autoFocus
          aria-label="Search the dictionary"
          placeholder="Word, kanji or sentence"
          returnKeyType="search"
          spellCheck={false}
          value={query}
          onChangeText={onChange}
          onFocus={onFocus}
          className="min-h-target min-w-0 flex-1 px-3"
        />
        {query !== '' && (
          <IconButton icon={XIcon} label="Clear" size="regular" tone="soft-ink" onPress={clear} />
        )}
      </View>
      <IconButton
        icon={drawing ? KeyboardIcon : PencilLineIcon}
        label={drawing ? 'Search by typing' : 'Search by drawing'}
        tone="on-bar"
        onPress={drawing ? () => field.current?.focus() : onDraw}
      />
    </>
  );
}
