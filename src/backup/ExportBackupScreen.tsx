import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { Sheet } from '../components/Sheet';
import { useServices } from '../services/ServicesContext';
import { RuleError } from '../utils/errors';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';
import { exportBackup } from './exportBackup';
import type { ProgressListener } from './progress';
import { useBackupTask } from './useBackupTask';

const WITHOUT_PHOTOS_CONFIRMATION = {
  title: 'Leave the photos out?',
  message: `With photos, the backup would be over the limit of ${MAX_BACKUP_MEGABYTES} MB. The photos stay on this phone.`,
  confirmLabel: 'Export without photos',
};

export function ExportBackupScreen() {
  const services = useServices();
  const { fraction, failureMessage, runTask } = useBackupTask();

  async function exportAndShare(onProgress: ProgressListener) {
    onProgress(0);
    let result = await exportBackup(services, { includePhotos: true, onProgress });
    if (result.status === 'tooLarge' && services.files.list('photos').length > 0) {
      if (!(await services.dialogs.confirm(WITHOUT_PHOTOS_CONFIRMATION))) return;
      result = await exportBackup(services, { includePhotos: false, onProgress });
    }
    if (result.status === 'tooLarge') {
      throw new RuleError(
        'Backup without photos exceeds MAX_BACKUP_BYTES.',
        `The records alone are over the limit of ${MAX_BACKUP_MEGABYTES} MB.`,
      );
    }
    onProgress(1);
    await services.shareSheet.shareFile(services.files.getUri('exports', result.fileName), 'json');
  }

  const footer = (
    <>
      {failureMessage ? <Notice tone="danger">{failureMessage}</Notice> : null}
      {fraction === null ? (
        <Button
          icon="share-outline"
          label="Export and share"
          onPress={() =>
            runTask(
              exportAndShare,
              'The backup could not be made. Check that your phone has free space, then try again.',
            )
          }
        />
      ) : (
        <ProgressBar label="Preparing the backup" fraction={fraction} />
      )}
    </>
  );

  return (
    <Sheet title="Export a backup" layout="rows" footer={footer}>
      <EmptyState
        illustration="backup"
        title="Everything in one file"
        message="Keep it safe, or take it to a new phone."
      />
      <ListRow
        icon="checkmark-circle-outline"
        title="In the file"
        subtitle="Every cat, weigh-in, meal, score, target, food of your own, photo and setting."
      />
      <ListRow
        icon="remove-circle-outline"
        title="Not in the file"
        subtitle="PDF reports, which you can share from Reports, and Premium, which the store restores."
      />
      <ListRow
        icon="lock-open-outline"
        title="Not encrypted"
        subtitle="Anyone who has the file can read it."
      />
    </Sheet>
  );
}
