import { useMemo, useState, type ReactElement } from 'react';

import { copyWhole } from '@/components/number';
import { Steps, type Step } from '@/components/steps';
import { Button, Notice, NumberTable } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Exchange, KeyNumbers } from '@/types/rsa';
import { shorten } from '@/utils/format/shorten';

import { powerEquation, type Power } from './equations';
import { PowerResult } from './PowerResult';
import { RowPicker } from './RowPicker';

interface ExchangeProps {
  action: 'encrypt' | 'decrypt' | 'sign';
  numbers: KeyNumbers;
  exchange: Exchange;
}

/** The ciphertext or signature as it is typed back in. */
export const imageText = ({ blocks }: Exchange): string =>
  blocks.map(({ image }) => image).join(' ');

/** Up to this many bytes of a block are shown in the table. */
const BYTES_SHOWN = 8;

function writeBytes(hex: string): string {
  const bytes = hex.match(/../g) ?? [];
  return bytes.slice(0, BYTES_SHOWN).join(' ') + (bytes.length > BYTES_SHOWN ? ' …' : '');
}

/** What happens to a message, in lettered steps that follow one block of it at a time. */
export function ExchangeSteps({ action, numbers: key, exchange }: ExchangeProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const { form, blocks, blockBits, text } = exchange;
  const { m, image, back } = blocks[index];
  const inBytes = blockBits >= 8;
  const rows = useMemo(
    () =>
      blocks.map((block) => [
        inBytes ? writeBytes(block.digits) : shorten(block.digits),
        shorten(block.m),
        shorten(block.image),
      ]),
    [blocks, inBytes],
  );

  const table = (
    <>
      <NumberTable
        label={t('rsa.encode.table')}
        headings={[
          { title: '#', spokenTitle: t('rsa.table.block') },
          { title: t(inBytes ? 'rsa.encode.utf8' : 'rsa.encode.bits'), align: 'left' },
          { title: 'm' },
          { title: action === 'sign' ? 's' : 'c' },
        ]}
        rows={rows}
        markedRow={blocks.length > 1 ? index : undefined}
        testID="rsa-blocks"
      />
      {blocks.length > 1 && (
        <RowPicker
          what="block"
          total={blocks.length}
          index={index}
          onChange={setIndex}
          testID="rsa-block"
        />
      )}
    </>
  );

  function powerStep(name: ExchangeProps['action'], power: Power): Step {
    const visibility = name === 'decrypt' ? 'secret' : 'public';
    return {
      title: t(`rsa.${name}.title`),
      why: t(`rsa.${name}.why`),
      visibility,
      equations: [powerEquation(power)],
      body: <PowerResult power={power} visibility={visibility} />,
    };
  }

  const encode: Step = {
    title: t('rsa.encode.title'),
    why: inBytes
      ? t('rsa.encode.bytes', { count: blockBits / 8 })
      : t('rsa.encode.pieces', { bits: blockBits }),
    body: table,
  };
  const decode: Step = {
    title: t('rsa.decrypt.decode'),
    why: t('rsa.decrypt.decodeWhy'),
    body: table,
  };
  const encrypt = powerStep('encrypt', {
    key,
    base: ['m', m],
    exponent: 'e',
    result: ['c', image],
  });
  const decrypt = powerStep('decrypt', {
    key,
    base: ['c', image],
    exponent: 'd',
    result: ['m', back],
  });
  const sign = powerStep('sign', { key, base: ['m', m], exponent: 'd', result: ['s', image] });
  const steps = {
    number: { encrypt: [encrypt, decrypt], decrypt: [decrypt], sign: [sign] },
    text: { encrypt: [encode, encrypt, decrypt], decrypt: [decrypt, decode], sign: [encode, sign] },
  }[form][action];

  const cameBack = action === 'encrypt' && blocks.every((block) => block.back === block.m);
  const message = form === 'text' ? t('rsa.encrypt.quoted', { text }) : shorten(back);
  return (
    <>
      <Steps lettered steps={steps} testID="rsa-trial" />
      {cameBack && (
        <Notice kind="success" message={t('rsa.encrypt.same', { message })} testID="rsa-outcome" />
      )}
      {action === 'encrypt' && form === 'number' && m === image && (
        <Notice message={t('rsa.encrypt.unchanged')} />
      )}
      {action === 'encrypt' && blocks.length > 1 && (
        <Button
          icon="content-copy"
          label={t('rsa.encrypt.copyAll')}
          testID="rsa-copy-blocks"
          onPress={() => copyWhole(imageText(exchange), 'ciphertext.txt')}
        />
      )}
      {action === 'decrypt' && form === 'text' && (
        <Notice
          kind={text === undefined ? 'error' : 'success'}
          message={
            text === undefined ? t('rsa.decrypt.notText') : t('rsa.decrypt.spells', { text })
          }
          testID="rsa-outcome"
        />
      )}
    </>
  );
}
