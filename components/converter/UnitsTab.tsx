import type { ReactElement } from 'react';

import { Select } from '@/components/ui';
import { useTranslation } from '@/services/i18n';
import { CATEGORIES, type Category, type UnitId } from '@/utils/units';

import { ConversionForm } from './ConversionForm';
import type { Draft } from './draft';

interface UnitsTabProps {
  category: Category;
  onCategory: (category: Category) => void;
  draft: Draft;
  onChange: (draft: Draft) => void;
}

export function UnitsTab({ category, onCategory, ...form }: UnitsTabProps): ReactElement {
  const { t } = useTranslation();
  const categories = (Object.keys(CATEGORIES) as Category[]).map((value) => ({
    value,
    label: t(`converter.categories.${value}`),
    testID: `option-${value}`,
  }));
  const choices = Object.entries(CATEGORIES[category]).map(([id, { symbol }]) => ({
    id,
    symbol,
    name: t(`units.${id as UnitId}`),
  }));
  return (
    <ConversionForm {...form} label={t('converter.value')} choices={choices}>
      <Select
        label={t('converter.category')}
        options={categories}
        value={category}
        testID="converter-category"
        onChange={onCategory}
      />
    </ConversionForm>
  );
}
