import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { updateSettings, useSetting } from '@/stores/settings';

export function Guide(): ReactElement | null {
  const { t } = useTranslation();
  if (useSetting('guideDone')) return null;
  return (
    <Button
      label={t('common.close')}
      testID="guide-skip"
      onPress={() => updateSettings({ guideDone: true })}
    />
  );
}
