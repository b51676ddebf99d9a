import type { ReactElement } from 'react';

import { Segmented } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import type { Form } from '@/utils/format';

export interface BaseSelectorProps<F extends Form> {
  /** The four bases by default. */
  forms?: readonly F[];
  value: F;
  onChange: (form: F) => void;
  /** Each option's is this with its base or form added, as in `viewer-16`. */
  testID?: string;
}

/** Chooses the base, or the part of a fraction, in which a value is shown. */
export function BaseSelector<F extends Form>({
  forms = [10, 16, 2, 8] as F[],
  testID,
  ...choice
}: BaseSelectorProps<F>): ReactElement {
  const { t } = useTranslation();
  const options = forms.map((value) => {
    const form: Form = value;
    return {
      value,
      label: typeof form === 'number' ? t(`number.shortBase.${form}`) : t(`number.form.${form}`),
      spokenLabel: typeof form === 'number' ? t(`number.base.${form}`) : undefined,
      testID: testID && `${testID}-${form}`,
    };
  });
  return <Segmented {...choice} label={t('number.showAs')} options={options} />;
}
