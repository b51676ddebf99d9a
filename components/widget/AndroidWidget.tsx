import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { palettes, space } from '@/components/theme/tokens';

import { NOTE_SIZE, PADDING, type TextBlock, type WidgetLayout } from './layout';

// The library calls these components as plain functions and draws the tree to a bitmap: no hooks.

type Colors = Record<keyof typeof palettes.light, HexColor>;

function Block({ text, lines, size, color }: TextBlock & { color: HexColor }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: 'JetBrainsMono-NoLigatures', fontSize: size, color }}
    />
  );
}

function DimensionLine({ label, colors }: { label: string; colors: Colors }): ReactElement {
  const tick = <FlexWidget style={{ width: 1, height: 9, backgroundColor: colors.line }} />;
  const rule = <FlexWidget style={{ flex: 1, height: 1, backgroundColor: colors.line }} />;
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      {tick}
      {rule}
      <TextWidget
        text={label.toUpperCase()}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{
          fontFamily: 'BarlowCondensed_600SemiBold',
          fontSize: NOTE_SIZE,
          color: colors.muted,
          marginHorizontal: space.xs,
        }}
      />
      {rule}
      {tick}
    </FlexWidget>
  );
}

export function AndroidWidget({
  layout: { expression, result, note, spoken },
  width,
  scheme,
}: {
  layout: WidgetLayout;
  width: number;
  scheme: keyof typeof palettes;
}): ReactElement {
  const colors = palettes[scheme] as Colors;
  const empty = expression.text === '';
  return (
    <FlexWidget
      // OPEN_APP would return to whichever screen was last open.
      clickAction="OPEN_URI"
      clickActionData={{ uri: createURL('/') }}
      accessibilityLabel={spoken}
      style={{
        width,
        height: 'match_parent',
        justifyContent: 'center',
        alignItems: empty ? 'center' : 'flex-start',
        padding: PADDING,
        borderRadius: space.lg,
        backgroundColor: colors.background,
      }}
    >
      {!empty && <Block {...expression} color={colors.muted} />}
      <Block {...result} color={empty ? colors.muted : colors.text} />
      {note !== '' && <DimensionLine label={note} colors={colors} />}
    </FlexWidget>
  );
}
