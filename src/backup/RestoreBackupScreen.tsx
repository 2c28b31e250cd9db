import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useCats } from '../cats/CatsContext';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { Sheet } from '../components/Sheet';
import { useShowSnackbar } from '../components/Snackbar';
import { useServices } from '../services/ServicesContext';
import { BackupContents } from './BackupContents';
import type { Backup } from './backupFormat';
import { parseBackup } from './parseBackup';
import type { ProgressListener } from './progress';
import { restoreBackup } from './restoreBackup';
import { useBackupTask } from './useBackupTask';

const REPLACE_CONFIRMATION = {
  title: 'Replace the data on this phone?',
  message:
    'The backup replaces all cats, records, photos and settings, and saved reports are deleted. This cannot be undone.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

export function RestoreBackupScreen() {
  const services = useServices();
  const cats = useCats();
  const showSnackbar = useShowSnackbar();
  const { fraction, failureMessage, runTask } = useBackupTask();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  const isFinished = isRestored && fraction === null;
  useEffect(() => {
    if (!isFinished) return;
    router.dismissTo('/');
    showSnackbar({ text: 'Your backup has been restored' });
  }, [isFinished, showSnackbar]);

  async function pickBackup(onProgress: ProgressListener) {
    const document = await services.documentPicker.pickDocument();
    if (!document) return;
    setBackup(null);
    onProgress(0);
    setBackup(await parseBackup(document, onProgress));
  }

  async function confirmAndRestore(validBackup: Backup, onProgress: ProgressListener) {
    if (!(await services.dialogs.confirm(REPLACE_CONFIRMATION))) return;
    onProgress(0);
    await restoreBackup(services, validBackup, onProgress);
    services.haptics.playSuccess();
    setIsRestored(true);
  }

  const buttons = (
    <>
      {backup && (
        <Button
          label="Restore this backup"
          onPress={() =>
            runTask(
              (onProgress) => confirmAndRestore(backup, onProgress),
              'The backup could not be restored. Check that your phone has free space.',
            )
          }
        />
      )}
      <Button
        variant={backup ? 'text' : 'primary'}
        label={backup ? 'Choose another file' : 'Choose a file'}
        onPress={() =>
          runTask(pickBackup, 'That file could not be read. Save it to this phone, then try again.')
        }
      />
    </>
  );
  const footer =
    fraction === null ? (
      buttons
    ) : (
      <ProgressBar label={backup ? 'Restoring' : 'Checking the file'} fraction={fraction} />
    );

  return (
    <Sheet title="Restore from backup" layout="rows" footer={footer}>
      {failureMessage ? (
        <Notice isInset tone="danger" title="Nothing has been changed">
          {failureMessage}
        </Notice>
      ) : null}
      {backup ? (
        <BackupContents backup={backup} />
      ) : (
        <EmptyState
          illustration="backup"
          title="Bring your cats with you"
          message="Choose the file that Export made. You will see what it holds before anything changes."
        />
      )}
      {backup && cats.length > 0 && (
        <Notice isInset tone="warning">
          This replaces what is on this phone now: {cats.map(({ name }) => name).join(', ')}.
        </Notice>
      )}
    </Sheet>
  );
}
