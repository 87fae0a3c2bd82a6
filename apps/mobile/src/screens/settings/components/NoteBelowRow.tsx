import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Note } from '../../../components/Note';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/** Tells what came of the row above it. */
export function NoteBelowRow({
  children,
  ...note
}: PropsWithChildren<ComponentProps<typeof Note>>): ReactNode {
  useAnnouncement(note.message);
  return (
    <View className="gap-2 pt-3">
      <Note {...note} />
      {children}
    </View>
  );
}
