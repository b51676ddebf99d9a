import { useEffect, type ReactElement } from 'react';

import { JobState, typed, useJob } from '@/components/engine';
import { ValueView } from '@/components/number';
import { Button, Dialog } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';

interface EntryDialogProps {
  name: string;
  raw: string;
  onClose: () => void;
}

/** One entry of a result as a value of its own: its decimal form, all its digits, and Copy. */
export function EntryDialog({ name, raw, onClose }: EntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const places = useSettings((settings) => settings.decimalPlaces);
  const job = useJob('evaluate', { inline: true });
  const { start } = job;

  useEffect(() => void start({ ...typed(raw), places }), [start, raw, places]);

  return (
    <Dialog
      visible
      title={name}
      onClose={onClose}
      actions={<Button label={t('common.close')} testID="matrix-entry-close" onPress={onClose} />}
    >
      <JobState job={job} />
      <ValueView value={job.output} name={name} testID="matrix-entry" />
    </Dialog>
  );
}
