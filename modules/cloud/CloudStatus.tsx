import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

import { useCloudStatus } from './status';

const dismiss = (): void => useCloudStatus.setState({ problem: null, backedUp: null });

export function CloudStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { progress, problem, backedUp } = useCloudStatus();
  useEffect(() => () => useCloudStatus.setState({ backedUp: null }), []);
  if (progress)
    return (
      <>
        <Text preset="small" ink="muted" aria-live="polite">
          {t(progress.stage)}
        </Text>
        <ProgressBar share={progress.share} label={t(progress.stage)} />
      </>
    );
  if (problem)
    return (
      <Banner tone="red" testID="cloud-error" message={t(`cloud.problems.${problem}`)} onClose={dismiss} />
    );
  if (!backedUp) return null;
  return backedUp.lost > 0 ? (
    <Banner testID="cloud-backed-up" message={t('cloud.backedUpWithout', backedUp)} onClose={dismiss} />
  ) : (
    <Banner
      tone="green"
      icon="check-circle"
      testID="cloud-backed-up"
      message={t('cloud.backedUp')}
      onClose={dismiss}
    />
  );
}
