import { useState, type ReactElement } from 'react';

import { Button, Chip, Dialog, Row, TextField } from '@/components/ui';
import { addTag, tagProblem } from '@/services/history';
import { useTranslation } from '@/services/i18n';
import { useSettings } from '@/services/settings';
import type { Tag } from '@/types/history';

interface TagDialogProps {
  entryId: string;
  /** The tags in use, offered to pick from. */
  tags: Tag[];
  onClose: () => void;
}

export function TagDialog({ entryId, tags, onClose }: TagDialogProps): ReactElement {
  const { t } = useTranslation();
  const color = useSettings((settings) => settings.accentColor);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function add(name: string): void {
    const problem = tagProblem(name);
    if (problem) return setError(t(`history.tag.${problem}`));
    addTag(entryId, name, color).then(onClose, () => setError(t('history.notChanged')));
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
            label={t('history.tag.add')}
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
      <Row $wrap $gap="sm">
        {tags.map(({ name }) => (
          <Chip key={name} icon="tag-outline" label={name} onPress={() => add(name)} />
        ))}
      </Row>
    </Dialog>
  );
}
