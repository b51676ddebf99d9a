import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/components/theme';
import { IconButton, NotificationHost, Overlay, Page, Row, Rule } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { ShownValue } from '@/types/value';
import { formsOf, lengthOf, writeOut, type Form } from '@/utils/format';

import { CopyButton, ReadButton } from './ActionButtons';
import { BaseSelector } from './BaseSelector';
import { DigitRows } from './DigitRows';
import { DimensionLine } from './DimensionLine';
import { JumpBar } from './JumpBar';
import { Measure } from './Measure';
import { useDigitActions } from './useDigitActions';

export interface DigitViewerProps {
  value: ShownValue;
  /** The form to start in, if the value has it. */
  form?: Form;
  name?: string;
  /** Leaves out sharing, which writes a file. */
  secret?: boolean;
  onClose: () => void;
}

/**
 * All the digits of the value it was mounted with, over the whole window. It is not a route, so
 * that no value, an RSA secret least of all, reaches a URL.
 */
export function DigitViewer({ name, secret, onClose, ...initial }: DigitViewerProps): ReactElement {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [value] = useState(initial.value);
  const { summary } = value;
  const forms = formsOf(summary);
  const [form, setForm] = useState(forms.find((other) => other === initial.form) ?? forms[0]);
  const [target, setTarget] = useState<{ offset: number }>();
  const written = useMemo(() => writeOut(summary, form), [summary, form]);
  const count = lengthOf(written.pieces);
  const actions = useDigitActions(value, form);
  const title = name ?? t('number.viewer.title');
  const landscape = window.width > window.height;

  return (
    <Overlay label={title} onClose={onClose}>
      <Page
        title={title}
        keepCase={name !== undefined}
        scroll={false}
        wide={landscape}
        testID="digit-viewer"
        leading={
          <IconButton
            icon="close"
            label={t('common.close')}
            testID="viewer-close"
            onPress={onClose}
          />
        }
        actions={
          <>
            <ReadButton actions={actions} testID="viewer-read" />
            {!secret && (
              <IconButton
                icon="tray-arrow-up"
                tone="muted"
                label={t('number.share')}
                testID="viewer-share"
                onPress={actions.share}
              />
            )}
            <CopyButton actions={actions} testID="viewer-copy" />
          </>
        }
        footer={<JumpBar key={form} count={count} onJump={(offset) => setTarget({ offset })} />}
      >
        <View style={[styles.controls, landscape && styles.beside]}>
          {forms.length > 1 && (
            <View style={landscape && styles.half}>
              <BaseSelector
                forms={forms}
                value={form}
                testID="viewer"
                onChange={(chosen) => {
                  setForm(chosen);
                  setTarget(undefined);
                }}
              />
            </View>
          )}
          <Row style={landscape && styles.half}>
            {form === 'numerator' || form === 'denominator' ? (
              <DimensionLine>{t('number.digits', { count })}</DimensionLine>
            ) : (
              <Measure summary={summary} base={written.base} countTestID="viewer-count" />
            )}
          </Row>
        </View>
        <Rule />
        <DigitRows key={form} value={value} written={written} target={target} />
      </Page>
      <NotificationHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.xs },
  half: { flex: 1 },
});
