import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { BackupError } from '@/domain/backup/backup-error';
import { useServices } from '@/features/common/services-context';
import type { ValidatedBackup } from '@/services/backup/backup-service';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

import { BackupConfirm } from './backup-confirm';
import { BackupNotice, type BackupOutcome } from './backup-notice';

export function BackupSection(): ReactElement {
  const { t } = useLingui();
  const { backup } = useServices();
  const [pickedBackup, setPickedBackup] = useState<ValidatedBackup | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const isDisabled = !backup.isAvailable();

  const reportFailure = (error: unknown, fallback: BackupOutcome): void => {
    if (error instanceof BackupError) return setOutcome(error.problem);
    console.error(error);
    setOutcome(fallback);
  };
  const handleExport = (): void => {
    setOutcome(null);
    backup.exportBackup().catch((error) => reportFailure(error, { kind: 'exportFailed' }));
  };
  const handleImport = (): void => {
    setOutcome(null);
    backup
      .pickBackup()
      .then(setPickedBackup, (error) => reportFailure(error, { kind: 'readFailed' }));
  };
  const handleRestore = (confirmedBackup: ValidatedBackup): void => {
    setOutcome({ kind: 'restoring' });
    backup.restoreBackup(confirmedBackup).then(
      () => setOutcome({ kind: 'restored', unknownCount: confirmedBackup.unknownCount }),
      (error) => reportFailure(error, { kind: 'saveFailed' }),
    );
  };

  return (
    <Section title={t`Backup`}>
      {outcome && <BackupNotice outcome={outcome} />}
      <Row
        icon="FileDown"
        title={t`Save a backup`}
        description={t`One file with everything you have saved. Keep it somewhere other than this device.`}
        accessory={null}
        disabled={isDisabled}
        onPress={handleExport}
        testID="backup-export"
      />
      <Row
        icon="FileUp"
        title={t`Restore a backup`}
        description={t`Adds to what is on this device, and deletes nothing.`}
        accessory={null}
        disabled={isDisabled}
        onPress={handleImport}
        testID="backup-import"
      />
      {pickedBackup && (
        <BackupConfirm
          backup={pickedBackup}
          onConfirm={() => handleRestore(pickedBackup)}
          onClose={() => setPickedBackup(null)}
        />
      )}
    </Section>
  );
}
