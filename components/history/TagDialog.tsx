import { useState, type ReactElement } from 'react';

import { swatches } from '@/components/theme';
import { Button, Chip, Dialog, Row, TextField } from '@/components/ui';
import { addTag, tagProblem } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import type { HistoryRow, Tag } from '@/types/history';

interface TagDialogProps {
  row: HistoryRow;
  /** The tags in use, offered to pick from. */
  tags: Tag[];
  onClose: () => void;
}

/** The swatch that the fewest tags have. They are taken from the far end, away from the stars' amber. */
function nextColor(tags: Tag[]): string {
  const uses = (swatch: string): number => tags.filter(({ color }) => color === swatch).length;
  return Object.values<string>(swatches).reduceRight((a, b) => (uses(b) < uses(a) ? b : a));
}

export function TagDialog({ row, tags, onClose }: TagDialogProps): ReactElement {
  const { t } = useTranslation();
  const offered = tags.filter((tag) => !row.tags.some(({ name }) => name === tag.name));
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function add(name: string): void {
    const problem = tagProblem(name);
    if (problem) return setError(t(`history.tag.${problem}`));
    addTag(row.id, name, nextColor(tags)).then(onClose, () => setError(t('history.notChanged')));
  }

  return (
    <Dialog
      visible
      title={t('history.tag.add')}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            variant="primary"
            label={t('history.tag.save')}
            testID="save-tag"
            onPress={() => add(typed)}
          />
        </>
      }
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        label={t('history.tag.name')}
        testID="tag-name"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => add(typed)}
      />
      {offered.length > 0 && (
        <Row $wrap $gap="sm">
          {offered.map(({ name, color }) => (
            <Chip key={name} icon="tag" iconColor={color} label={name} onPress={() => add(name)} />
          ))}
        </Row>
      )}
    </Dialog>
  );
}
