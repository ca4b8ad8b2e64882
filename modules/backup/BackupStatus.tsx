import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ARCHIVE_LIMITS } from '@/domain/backup/archive';
import { clearBackupOutcome, type Outcome, useBackupStatus } from '@/stores/backup';

const LIMIT_VALUES = { gigabytes: ARCHIVE_LIMITS.fileBytes / 1e9, records: ARCHIVE_LIMITS.records };

function OutcomeBanner({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  switch (outcome.kind) {
    case 'refused': {
      const { kind, place, value } = outcome.fault;
      const cause = t(`backup.faults.${kind}`, { place, value, ...LIMIT_VALUES });
      return <Banner tone="red" testID="backup-error" message={`${cause}\n${t('backup.unchanged')}`} />;
    }
    case 'exportFailed':
    case 'restoreFailed':
      return <Banner tone="red" testID="backup-error" message={t(`backup.${outcome.kind}`)} />;
    case 'exported':
      return outcome.lost > 0 ? (
        <Banner testID="backup-exported" message={t('backup.exportedWithout', { lost: outcome.lost })} />
      ) : (
        <Banner tone="green" icon="check-circle" testID="backup-exported" message={t('backup.exported')} />
      );
    default:
      return (
        <Banner
          tone="green"
          icon="check-circle"
          testID="backup-restored"
          message={t(`backup.${outcome.kind}`)}
        />
      );
  }
}

/** The progress of an export or restore, and then how it ended. */
export function BackupStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { progress, outcome } = useBackupStatus();
  useEffect(() => clearBackupOutcome, []);
  if (!progress) return outcome && <OutcomeBanner outcome={outcome} />;
  const label = t(`backup.${progress.stage}`);
  return (
    <Stack testID="backup-progress">
      <Text preset="small" ink="muted" aria-live="polite">
        {label}
      </Text>
      <ProgressBar share={progress.share} label={label} />
    </Stack>
  );
}
