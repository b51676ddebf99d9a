import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/components/theme';
import { Chip, Column, IconButton, TextField } from '@/components/ui';
import type { HistoryFilter } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { Tag } from '@/types/history';

interface FiltersProps {
  filter: HistoryFilter;
  tags: Tag[];
  onChange: (filter: HistoryFilter) => void;
}

/** At worst a search costs its length times the length of all that it reads. */
const LONGEST_SEARCH = 200;

export function Filters({ filter, tags, onChange }: FiltersProps): ReactElement {
  const { t } = useTranslation();
  // The chosen tag stays in view after its last entry goes, so that it can be turned off.
  const colors = new Map<string, string | undefined>(tags.map(({ name, color }) => [name, color]));
  if (filter.tag && !colors.has(filter.tag)) colors.set(filter.tag, undefined);
  return (
    <Column $gap="sm">
      <TextField
        hideLabel
        label={t('history.search')}
        placeholder={t('history.searchShort')}
        testID="history-search"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={LONGEST_SEARCH}
        value={filter.text ?? ''}
        onChangeText={(text) => onChange({ ...filter, text })}
        trailing={
          filter.text ? (
            <IconButton
              icon="close"
              tone="muted"
              label={t('history.clearSearch')}
              onPress={() => onChange({ ...filter, text: '' })}
            />
          ) : null
        }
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
        {[...colors].map(([name, color]) => (
          <Chip
            key={name}
            icon="tag"
            iconColor={color}
            label={name}
            spokenLabel={t('history.tagNamed', { name })}
            selected={name === filter.tag}
            onPress={() => onChange({ ...filter, tag: name === filter.tag ? undefined : name })}
          />
        ))}
      </ScrollView>
    </Column>
  );
}
