import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { WIDGET_LINKS } from '@/constants/widgets';
import type { WidgetFace, WidgetSnapshot } from '@/domain/widgets/snapshot';

// A 'widget' function is sent to the widget's own process as text. It can use only its arguments and
// @expo/ui under their own names, and it gets empty props while iOS draws a placeholder.
// iOS 16, which alone reports no content margins, ignores `containerBackground`.
type Props = Partial<WidgetFace> & { link?: string };

function TodayLayout({ today, palettes, link }: Props, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!today || !palettes || !link) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colours = palettes[environment.colorScheme ?? 'light'];
  const ground = environment.widgetContentMargins
    ? containerBackground(colours.background, 'widget')
    : background(colours.background);
  const small = [font({ size: 12 }), foregroundStyle(colours.muted), lineLimit(1)];
  return (
    <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 14 }), ground, widgetURL(link)]}>
      <HStack>
        <Text modifiers={[font({ size: 13, weight: 'bold' }), foregroundStyle(colours.accent)]}>
          {today.heading}
        </Text>
        <Spacer />
        <Text modifiers={small}>{today.progress}</Text>
      </HStack>
      {today.rows.slice(0, environment.widgetFamily === 'systemLarge' ? 10 : 3).map((row, index) => (
        <HStack key={index} spacing={8}>
          <Text modifiers={[font({ size: 14 }), foregroundStyle(colours.accent), frame({ width: 16 })]}>
            {row.mark}
          </Text>
          <Text
            modifiers={[
              font({ size: 14, weight: 'semibold' }),
              foregroundStyle(row.settled ? colours.muted : colours.text),
              lineLimit(1),
            ]}
          >
            {row.title}
          </Text>
          <Spacer />
          <Text modifiers={small}>{row.time}</Text>
        </HStack>
      ))}
      {today.empty ? (
        <Text modifiers={[font({ size: 14 }), foregroundStyle(colours.text)]}>{today.empty}</Text>
      ) : null}
      <Spacer minLength={0} />
      <Text modifiers={small}>{today.focus}</Text>
    </VStack>
  );
}

function CounterLayout({ counter, palettes, link }: Props, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!counter || !palettes || !link) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  const colours = palettes[environment.colorScheme ?? 'light'];
  const ground = environment.widgetContentMargins
    ? containerBackground(colours.background, 'widget')
    : background(colours.background);
  return (
    <HStack modifiers={[padding({ all: 14 }), ground, widgetURL(link)]}>
      <VStack alignment="leading" spacing={4}>
        <Text modifiers={[font({ size: 12 }), foregroundStyle(colours.muted)]}>{counter.heading}</Text>
        <Text
          modifiers={[font({ size: 16, weight: 'semibold' }), foregroundStyle(colours.text), lineLimit(3)]}
        >
          {counter.title}
        </Text>
        <Spacer minLength={0} />
        <Text
          modifiers={[
            font({ size: 20, weight: 'bold' }),
            foregroundStyle(colours.accent),
            lineLimit(2),
            minimumScaleFactor(0.7),
          ]}
        >
          {counter.count}
        </Text>
      </VStack>
      <Spacer minLength={0} />
    </HStack>
  );
}

const todayWidget = createWidget('Today', TodayLayout);
const counterWidget = createWidget('Counter', CounterLayout);

export function showSnapshot(snapshot: WidgetSnapshot): void {
  const timeline = (
    name: keyof typeof WIDGET_LINKS,
    part: 'today' | 'counter',
  ): { date: Date; props: Props }[] =>
    snapshot.map(({ from, face }) => ({
      date: new Date(from),
      props: { palettes: face.palettes, [part]: face[part], link: WIDGET_LINKS[name] },
    }));
  todayWidget.updateTimeline(timeline('Today', 'today'));
  counterWidget.updateTimeline(timeline('Counter', 'counter'));
}
