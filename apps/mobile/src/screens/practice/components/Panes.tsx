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

/** The canvas is as wide as the screen, unless the prompt needs some of its height. */
function Upright({ bar, prompt, renderCanvas, verdict, tools }: Props): ReactNode {
  const { margin, width } = useColumn();
  const widest = Math.min(width, sizes.canvas);
  const [room, setRoom] = useState(widest);
  return (
    <>
      <View className="flex-1" style={{ paddingHorizontal: margin }}>
        {bar}
        <View className="flex-1 justify-end gap-1">
          <TextPane share="max-h-[45%]" align="justify-end">
            {prompt}
          </TextPane>
          <View
            className="shrink items-center"
            style={{ height: widest }}
            onLayout={event => setRoom(event.nativeEvent.layout.height)}
          >
            {renderCanvas(Math.min(widest, room))}
          </View>
          <TextPane share="h-[13%]" align="justify-start">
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
