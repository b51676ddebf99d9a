import { HStack, Rectangle, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { palettes } from '@/components/theme/tokens';

import type { TextBlock, WidgetLayout } from './layout';

/** Stored in UserDefaults, which takes no null or undefined. iOS draws its placeholder with `{}`. */
export interface IosWidgetProps {
  content?: {
    small: WidgetLayout;
    medium: WidgetLayout;
    palettes: typeof palettes;
    margin: number;
    noteSize: number;
    url: string;
  };
}

/**
 * The 'widget' directive makes Babel replace this function with its source text, which the widget
 * extension runs in a runtime of its own. There it can reach only its arguments and @expo/ui's
 * exports, under their own names: no other import, and no syntax that needs a Babel helper.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const content = props.content;
  if (!content) return <VStack modifiers={[containerBackground('clear', 'widget')]}>{[]}</VStack>;

  const layout = environment.widgetFamily === 'systemSmall' ? content.small : content.medium;
  const colors = content.palettes[environment.colorScheme ?? 'light'];
  const empty = layout.expression.text === '';
  const alignment = empty ? 'center' : 'leading';

  const block = (part: TextBlock, color: string): ReactElement => (
    <Text
      modifiers={[
        font({ size: part.size, design: 'monospaced' }),
        foregroundStyle(color),
        lineLimit(part.lines),
        minimumScaleFactor(0.5),
      ]}
    >
      {part.text}
    </Text>
  );
  const stroke = (size: { width?: number; height: number }): ReactElement => (
    <Rectangle modifiers={[foregroundStyle(colors.line), frame(size)]} />
  );

  return (
    <VStack
      alignment={alignment}
      spacing={2}
      modifiers={[
        privacySensitive(),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment }),
        padding({ all: content.margin }),
        accessibilityElement('ignore'),
        accessibilityLabel(layout.spoken),
        containerBackground(colors.background, 'widget'),
        widgetURL(content.url),
      ]}
    >
      {!empty && block(layout.expression, colors.muted)}
      {block(layout.result, empty ? colors.muted : colors.text)}
      {layout.note !== '' && (
        <HStack spacing={0}>
          {stroke({ width: 1, height: 9 })}
          {stroke({ height: 1 })}
          <Text
            modifiers={[
              font({ size: content.noteSize, weight: 'semibold' }),
              foregroundStyle(colors.muted),
              lineLimit(1),
              minimumScaleFactor(0.5),
              layoutPriority(1),
            ]}
          >
            {' ' + layout.note.toUpperCase() + ' '}
          </Text>
          {stroke({ height: 1 })}
          {stroke({ width: 1, height: 9 })}
        </HStack>
      )}
    </VStack>
  );
}
