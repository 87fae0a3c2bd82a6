import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useColumn } from '../hooks/useColumn';
import { toastHidden } from '../store/toast';
import { sizes, space } from '../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHOWN_MS = 6000;

export function Toast(): ReactNode {
  const news = useAppSelector(state => state.toast);
  const dispatch = useAppDispatch();
  const { margin } = useColumn();
  const { bottom } = useSafeAreaInsets();
  // Above a tab bar and a row of buttons, which large text turns into two rows.
  const clearance = sizes.row + (sizes.button + space[8]) * useWindowDimensions().fontScale;
  useAnnouncement(news?.message);

  useEffect(() => {
    if (!news) return undefined;
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, news]);

  if (!news) return null;

  const undo = (): void => {
    dispatch(toastHidden());
    news.undo?.();
  };

  return (
    <View
      className={`absolute min-h-target flex-row items-center gap-3 rounded-button bg-ink px-4 ${news.undo ? '' : 'pointer-events-none'}`}
      style={{ left: margin, right: margin, bottom: bottom + clearance }}
    >
      <Text role="alert" tone="page" className="flex-1 py-3">
        {news.message}
      </Text>
      {news.undo && (
        <Tappable onPress={undo} className="min-h-target min-w-target items-end justify-center">
          <Text type="action" tone="page">
            Undo
          </Text>
        </Tappable>
      )}
    </View>
  );
}
