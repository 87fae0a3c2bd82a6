import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '../../../components/Footer';
import { useSetting } from '../../../hooks/useAppStore';
import { useColumn } from '../../../hooks/useColumn';
import { sizes, space } from '../../../theme/tokens';

interface Props {
  bar: ReactNode;
  prompt: ReactNode;
  renderCanvas(side: number): ReactNode;
  verdict: ReactNode;
  tools: ReactNode;
}

/** The most that the canvas takes of the height between the bar and the buttons. */
const CANVAS_SHARE = 0.62;

/** Text scrolls within a share of the room, so that the canvas never moves under the pen. */
function TextPane({
  share,
  align,
  children,
}: PropsWithChildren<{ share: string; align: string }>): ReactNode {
  return (
    <View className={share}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName={`grow py-2 ${align}`}>
        {children}
      </ScrollView>
    </View>
  );
}

function Upright({ bar, prompt, renderCanvas, verdict, tools }: Props): ReactNode {
  const { margin, width } = useColumn();
  const [room, setRoom] = useState(Infinity);
  return (
    <>
      <View className="flex-1" style={{ paddingHorizontal: margin }}>
        {bar}
        <View className="flex-1 gap-1" onLayout={event => setRoom(event.nativeEvent.layout.height)}>
          <TextPane share="flex-[2]" align="justify-end">
            {prompt}
          </TextPane>
          <View className="items-center">
            {renderCanvas(Math.min(width, sizes.canvas, CANVAS_SHARE * room))}
          </View>
          <TextPane share="flex-1" align="justify-start">
            {verdict}
          </TextPane>
        </View>
      </View>
      <Footer>{tools}</Footer>
    </>
  );
}

function SideBySide({ bar, prompt, renderCanvas, verdict, tools }: Props): ReactNode {
  const [leftHanded] = useSetting('left_handed');
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, space[4]);
  const side = Math.min(height - top - paddingBottom - space[4], width / 2, sizes.canvas);
  return (
    <View
      className={`flex-1 gap-8 ${leftHanded ? 'flex-row-reverse' : 'flex-row'}`}
      style={{ paddingLeft: left + space[6], paddingRight: right + space[6], paddingBottom }}
    >
      <View className="flex-1">
        {bar}
        <TextPane share="flex-[3]" align="justify-center">
          {prompt}
        </TextPane>
        <TextPane share="flex-1" align="justify-start">
          {verdict}
        </TextPane>
        {tools}
      </View>
      <View className="justify-center pt-4">{renderCanvas(side)}</View>
    </View>
  );
}

/** Lays Practice out: a column when the device is upright, two panes in landscape. */
export function Panes(parts: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  return width > height ? <SideBySide {...parts} /> : <Upright {...parts} />;
}
