import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Column, IconButton, Row } from '@/components/ui';
import { announce } from '@/services/device/announce';
import { useTranslation } from '@/services/i18n';

import { NumberField } from './NumberField';

export interface JumpBarProps {
  count: number;
  /** Takes an offset from 0; the user counts from 1. */
  onJump: (offset: number) => void;
}

/** Digits, bare or grouped in threes by any mark. */
const POSITION = /^(\d+|\d{1,3}([.,'_\s]\d{3})+)$/;

export function JumpBar({ count, onJump }: JumpBarProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);

  function jump(position: number): void {
    const valid = position >= 1 && position <= count;
    setRefused(!valid);
    if (!valid) return;
    onJump(position - 1);
    announce(t('number.viewer.reached', { position }));
  }

  function submit(): void {
    Keyboard.dismiss();
    jump(POSITION.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN);
  }

  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Column $grow>
        <NumberField
          digitsOnly
          hideLabel
          label={t('number.viewer.jump')}
          placeholder={t('number.viewer.jump')}
          value={text}
          error={refused ? t('number.viewer.outOfRange', { last: count }) : undefined}
          returnKeyType="go"
          testID="viewer-jump"
          onChangeText={(typed) => {
            setText(typed);
            setRefused(false);
          }}
          onSubmitEditing={submit}
          trailing={
            <IconButton
              accented
              icon="arrow-right"
              label={t('number.viewer.go')}
              testID="viewer-go"
              onPress={submit}
            />
          }
        />
      </Column>
      <IconButton
        icon="arrow-collapse-up"
        label={t('number.viewer.first')}
        testID="viewer-first"
        onPress={() => jump(1)}
      />
      <IconButton
        icon="arrow-collapse-down"
        label={t('number.viewer.last')}
        testID="viewer-last"
        onPress={() => jump(count)}
      />
    </Row>
  );
}
