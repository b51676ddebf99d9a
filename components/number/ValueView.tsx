import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { size, typeScale, useTheme } from '@/components/theme';
import { IconButton, Row, type Tone } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Base, ShownValue } from '@/types/value';

import { CopyButton, ReadButton } from './ActionButtons';
import { DigitLine } from './DigitLine';
import { DigitViewer } from './DigitViewer';
import { Measure } from './Measure';
import { HERO_HEIGHT, setValue, type Block, type ValueVariant } from './set-value';
import { useColumns, type Columns } from './useColumns';
import { useDigitActions } from './useDigitActions';
import { useNumberStyle } from './useNumberStyle';
import { useSpokenValue } from './useSpokenValue';

export interface ValueViewProps {
  /** With none, the hero keeps its height and stays blank. */
  value: ShownValue | undefined;
  /** The hero is large, at the right and of one height. Compact is at the left, as tall as needed. */
  variant?: ValueVariant;
  /** What screen readers and the digit viewer call it; "Result" by default. */
  name?: string;
  /** For an integer. */
  base?: Base;
  showBits?: boolean;
  /** For a preview, or a value that is being replaced. */
  dimmed?: boolean;
  /** It can be copied but never written to a file. */
  secret?: boolean;
  /**
   * The value's own; the hero's is `result`. With `-decimal`, `-copy`, `-expand` and `-read` added
   * it names the other parts. The hero's count is `digit-count`.
   */
  testID?: string;
  copyTestID?: string;
}

interface LinesProps {
  block: Block;
  tone: Tone;
  align: 'left' | 'right';
  testID?: string;
}

function Lines({ block: { box, lines }, tone, align, testID }: LinesProps): ReactElement {
  const { type } = useTheme();
  const magnification = type[box.variant].fontSize / typeScale[box.variant].size;
  const style = { lineHeight: box.lineHeight * magnification };
  return (
    <View testID={testID}>
      {lines.map((text, at) => (
        <DigitLine key={at} {...{ text, tone, align, style }} variant={box.variant} />
      ))}
    </View>
  );
}

function Shown({
  value,
  variant = 'compact',
  name,
  base = 10,
  showBits,
  dimmed,
  secret,
  testID = variant === 'hero' ? 'result' : undefined,
  copyTestID,
  columns,
}: ValueViewProps & { value: ShownValue; columns: Columns['columns'] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const describe = useSpokenValue();
  const [expanded, setExpanded] = useState(false);
  const { summary } = value;
  const actions = useDigitActions(value, summary.kind === 'integer' ? base : 'fraction');
  const [main, decimal] = setValue(summary, base, useNumberStyle(), variant, columns);
  const hero = variant === 'hero';
  const align = hero ? 'right' : 'left';
  const long = main.cut || decimal?.cut || main.lines.length > 1;
  const partID = (part: string): string | undefined => testID && `${testID}-${part}`;
  return (
    <>
      <View
        accessible
        // On the web only a role lets the summary stand for the digits inside.
        role={Platform.OS === 'web' ? 'img' : undefined}
        aria-label={describe(summary, name, base)}
        testID={testID}
        style={hero && { height: HERO_HEIGHT * fontScale, justifyContent: 'flex-end' }}
      >
        <Lines block={main} tone={dimmed ? 'muted' : 'text'} align={align} />
        {decimal && <Lines block={decimal} tone="muted" align={align} testID={partID('decimal')} />}
      </View>
      <Row>
        <Measure
          {...{ summary, base, showBits }}
          terms={main.cut}
          countTestID={hero ? 'digit-count' : undefined}
        />
        {long && hero && <ReadButton actions={actions} testID={partID('read')} />}
        {(long || hero) && (
          <IconButton
            icon="arrow-expand"
            tone="muted"
            label={name ? t('number.expandNamed', { name }) : t('number.expand')}
            testID={partID('expand')}
            onPress={() => setExpanded(true)}
          />
        )}
        <CopyButton actions={actions} name={name} testID={copyTestID ?? partID('copy')} />
      </Row>
      {expanded && (
        <DigitViewer {...{ value, name, secret }} form={base} onClose={() => setExpanded(false)} />
      )}
    </>
  );
}

/** A value of any kind and size, with its dimension line, copy, read aloud and all digits. */
export function ValueView({ value, ...props }: ValueViewProps): ReactElement {
  const { fontScale } = useTheme();
  const { onLayout, columns } = useColumns();
  const minHeight = props.variant === 'hero' ? HERO_HEIGHT * fontScale + size.control : 0;
  return (
    <View onLayout={onLayout} style={{ minHeight }}>
      {value && <Shown {...props} value={value} columns={columns} />}
    </View>
  );
}
