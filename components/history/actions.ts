import { notify } from '@/components/ui';
import { deleteEntry } from '@/services/history';
import { i18n } from '@/services/i18n';

export function reportFailedChange(): void {
  notify(i18n.t('history.notChanged'), { kind: 'error' });
}

export function deleteWithUndo(id: string): Promise<void> {
  return deleteEntry(id).then((undo) => {
    const onPress = (): void => void undo().catch(reportFailedChange);
    notify(i18n.t('history.deleted'), {
      action: { label: i18n.t('common.undo'), testID: 'undo', onPress },
    });
  }, reportFailedChange);
}
