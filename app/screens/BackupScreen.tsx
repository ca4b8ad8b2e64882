import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { CrashBoundary } from '@/modules/backup/CrashBoundary';
import { FileCard } from '@/modules/backup/FileCard';
import { SetAsideCard } from '@/modules/backup/SetAsideCard';
import { CloudSection } from '@/modules/cloud/CloudSection';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header back title={t('backup.title')} />
      <ScrollBody>
        <SetAsideCard />
        <FileCard />
        <CrashBoundary quiet>
          <CloudSection />
        </CrashBoundary>
      </ScrollBody>
    </Screen>
  );
}
