// The library calls these as plain functions, where the compiler's hooks would throw.
'use no memo';

import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, type HexColor, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { WIDGET_LINKS, type WidgetName } from '@/constants/widgets';
import type { WidgetFace } from '@/domain/widgets/snapshot';
import type { Palette } from '@/domain/widgets/styles';

const PADDING = 14;
const ROW_HEIGHT = 24;

export type LayoutProps = { face: WidgetFace; palette: Palette; height: number };

type LineProps = { text: string; colour: string; lines?: number; style?: TextWidgetStyle };

// Rows are counted against the widget's height, so their text keeps its size.
function Line({ text, colour, lines = 1, style }: LineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: colour as HexColor, fontSize: 12, ...style }}
    />
  );
}

/** Its first child takes the width that the second leaves. */
function Row({ end, children }: { end: ReactElement; children: ReactNode }): ReactElement {
  const centred = { flexDirection: 'row', alignItems: 'center' } as const;
  return (
    <FlexWidget style={{ ...centred, width: 'match_parent', height: ROW_HEIGHT }}>
      <FlexWidget style={{ ...centred, flex: 1, width: 0, marginRight: 8 }}>{children}</FlexWidget>
      {end}
    </FlexWidget>
  );
}

type FrameProps = {
  name: WidgetName;
  palette: Palette;
  label: string[];
  end: ReactElement;
  children: ReactNode;
};

/** The widget is drawn as a picture, so `label` is all that a screen reader has. */
function Frame({ name, palette, label, end, children }: FrameProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINKS[name] }}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: palette.background as HexColor,
      }}
    >
      <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent' }}>{children}</FlexWidget>
      {end}
    </FlexWidget>
  );
}

function Today({ face: { today }, palette, height }: LayoutProps): ReactElement {
  const rows = today.rows.slice(0, Math.max(1, Math.floor((height - 2 * PADDING) / ROW_HEIGHT) - 2));
  const label = [today.heading, today.progress, today.empty, ...rows.map((row) => row.title), today.focus];
  return (
    <Frame
      name="Today"
      palette={palette}
      label={label}
      end={<Line text={today.focus} colour={palette.muted} />}
    >
      <Row end={<Line text={today.progress} colour={palette.muted} />}>
        <Line text={today.heading} colour={palette.accent} style={{ fontSize: 13, fontWeight: '700' }} />
      </Row>
      {rows.map((row, index) => (
        <Row key={index} end={<Line text={row.time} colour={palette.muted} />}>
          <Line text={row.mark} colour={palette.accent} style={{ fontSize: 14, width: 22 }} />
          <Line
            text={row.title}
            colour={row.settled ? palette.muted : palette.text}
            style={{ fontSize: 14, fontWeight: '600' }}
          />
        </Row>
      ))}
      {today.empty ? (
        <Line text={today.empty} colour={palette.text} lines={2} style={{ fontSize: 14 }} />
      ) : null}
    </Frame>
  );
}

function Counter({ face: { counter }, palette }: LayoutProps): ReactElement {
  const count = (
    <Line
      text={counter.count}
      colour={palette.accent}
      lines={2}
      style={{ fontSize: 20, fontWeight: '700' }}
    />
  );
  return (
    <Frame
      name="Counter"
      palette={palette}
      label={[counter.title, counter.count, counter.heading]}
      end={count}
    >
      <Line text={counter.heading} colour={palette.muted} />
      <Line
        text={counter.title}
        colour={palette.text}
        lines={3}
        style={{ fontSize: 16, fontWeight: '600' }}
      />
    </Frame>
  );
}

export const LAYOUTS: Record<WidgetName, (props: LayoutProps) => ReactElement> = { Today, Counter };
