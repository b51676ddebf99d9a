import { useState, type ReactElement } from 'react';

import { JobState, type Job } from '@/components/engine';
import { Button, Column, Segmented, Text } from '@/components/ui';
import { useTranslation } from '@/services/i18n';

const SIZES = [16, 256, 512, 1024, 2048];

interface GroupGeneratorProps {
  job: Job<'safePrimeGroup'>;
  onGenerate: (bits: number) => void;
}

export function GroupGenerator({ job, onGenerate }: GroupGeneratorProps): ReactElement {
  const { t } = useTranslation();
  const [bits, setBits] = useState(256);
  const running = job.state === 'running';
  const tested = job.partial?.tested;
  return (
    <Column $gap="sm">
      <Text variant="label" tone="muted" keepCase aria-hidden>
        {t('diffieHellman.size')}
      </Text>
      <Segmented
        label={t('diffieHellman.size')}
        options={SIZES.map((value) => ({
          value,
          label: String(value),
          spokenLabel: t('number.bits', { count: value }),
          testID: `dh-bits-${value}`,
        }))}
        value={bits}
        disabled={running}
        onChange={setBits}
      />
      {!running && (
        <Button
          keepCase
          icon="dice-multiple-outline"
          label={t('diffieHellman.generate')}
          testID="dh-generate"
          onPress={() => onGenerate(bits)}
        />
      )}
      <JobState job={job} label={tested ? t('diffieHellman.tested', { tested }) : undefined} />
    </Column>
  );
}
