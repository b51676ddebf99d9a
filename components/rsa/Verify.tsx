import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { JobState, typed, useJob } from '@/components/engine';
import { Working } from '@/components/steps';
import { Button, Notice, Row, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Exchange, KeyNumbers, Verification } from '@/types/rsa';
import * as Z from '@/utils/integer';

import { verifyEquations } from './equations';
import { imageText } from './ExchangeSteps';
import { MessageField } from './MessageField';

type Received = Record<'message' | 'signature', string>;

/** The signed message with one small change, which keeps a number below n. */
function tampered({ form, blocks, text = '' }: Exchange): string {
  if (form === 'text') return text.replace(/^[^]/u, (first) => (first === 'X' ? 'Y' : 'X'));
  return Z.toString(Z.abs(Z.sub(Z.parse(blocks[0].m), 1n)));
}

function Verdict({ numbers, result }: { numbers: KeyNumbers; result: Verification }): ReactElement {
  const { t } = useTranslation();
  const { verdict, block, blockCount } = result;
  const which =
    blockCount > 1 ? [t('rsa.sign.block', { block: block + 1, total: blockCount })] : [];
  return (
    <>
      <Working lines={[...which, ...verifyEquations(numbers, result)]} />
      <Notice
        kind={verdict === 'valid' ? 'success' : 'error'}
        message={t(`rsa.sign.${verdict}`)}
        testID="rsa-verdict"
      />
    </>
  );
}

interface VerifyProps {
  numbers: KeyNumbers;
  /** What was signed, and the text that it was read from. */
  exchange: Exchange;
  message: string;
}

/** The receiver's side: it starts with what was sent, and either half can be changed. */
export function Verify({ numbers, exchange, message }: VerifyProps): ReactElement {
  const { t } = useTranslation();
  const job = useJob('rsaVerify', { inline: true });
  const [received, setReceived] = useState<Received>({ message, signature: imageText(exchange) });
  const { form } = exchange;

  function verify(next = received): void {
    void job.start({
      key: numbers,
      form,
      message: typed(next.message),
      signature: typed(next.signature),
    });
  }

  function tamper(): void {
    const next = { ...received, message: tampered(exchange) };
    setReceived(next);
    verify(next);
  }

  const opened = useEffectEvent(verify);
  useEffect(() => opened(), []);

  return (
    <Sheet title={t('rsa.sign.verify')} level={3}>
      <Text variant="small" tone="muted">
        {t('rsa.sign.verifyWhy')}
      </Text>
      {(['message', 'signature'] as const).map((field) => (
        <MessageField
          key={field}
          {...{ field, form, job }}
          n={numbers.n}
          label={t(`rsa.sign.received.${field}`)}
          value={received[field]}
          onChangeText={(text) => {
            job.reset();
            setReceived({ ...received, [field]: text });
          }}
          onSubmitEditing={() => verify()}
          testID={`rsa-received-${field}`}
        />
      ))}
      <Row $wrap $gap="sm">
        <Button
          label={t('rsa.sign.check')}
          testID="rsa-verify"
          onPress={verify}
          style={{ flexGrow: 1 }}
        />
        <Button
          label={t('rsa.sign.tamper')}
          testID="rsa-tamper"
          onPress={tamper}
          style={{ flexGrow: 1 }}
        />
      </Row>
      <JobState job={job} />
      {job.output?.result && <Verdict numbers={numbers} result={job.output.result} />}
    </Sheet>
  );
}
