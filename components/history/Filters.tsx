import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/components/theme';
import { Chip, Column, TextField } from '@/components/ui';
import type { HistoryFilter } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { Tag } from '@/types/history';

interface FiltersProps {
  filter: HistoryFilter;
  tags: Tag[];
  onChange: (filter: HistoryFilter) => void;
}

const LONGEST_SEARCH = 1000;

export function Filters({ filter, tags, onChange }: FiltersProps): ReactElement {
  const { t } = useTranslation();
  // The chosen tag stays in view after its last entry goes, so that it can be turned off.
  const names = new Set(tags.map(({ name }) => name).concat(filter.tag ?? []));
  return (
    <Column $gap="sm">
      <TextField
        hideLabel
        label={t('history.search')}
        placeholder={t('history.search')}
        testID="history-search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LONGEST_SEARCH}
        value={filter.text ?? ''}
        onChangeText={(text) => onChange({ ...filter, text })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: space.sm }}
      >
        <Chip
          icon="star-outline"
          label={t('history.starred')}
          testID="filter-starred"
          selected={Boolean(filter.starred)}
          onPress={() => onChange({ ...filter, starred: !filter.starred })}
        />
        {[...names].map((name) => (
          <Chip
            key={name}
            icon="tag-outline"
            label={name}
            spokenLabel={t('history.tagFilter', { name })}
            selected={name === filter.tag}
            onPress={() => onChange({ ...filter, tag: name === filter.tag ? undefined : name })}
          />
        ))}
      </ScrollView>
    </Column>
  );
}
