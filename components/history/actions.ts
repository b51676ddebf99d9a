import { notify } from '@/components/ui';
import { deleteEntry } from '@/services/history';
import { i18n } from '@/services/i18n';

export function reportFailedChange(): void {
  notify(i18n.t('history.notChanged'), { kind: 'error' });
}

/** Never rejects: a notice says whether the entry went. */
export async function deleteWithUndo(id: string): Promise<void> {
  const restore = await deleteEntry(id).catch(reportFailedChange);
  if (!restore) return;
  function undo(): void {
    restore?.().catch(() =>
      notify(i18n.t('history.notRestored'), {
        kind: 'error',
        action: { label: i18n.t('common.retry'), onPress: undo },
      }),
    );
  }
  notify(i18n.t('history.deleted'), {
    action: { label: i18n.t('common.undo'), testID: 'undo', onPress: undo },
  });
}
