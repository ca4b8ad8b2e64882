import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Companion } from '@/components/Companion';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { COMPANIONS, companionFor } from '@/domain/focus/companions';
import { useSetting } from '@/stores/settings';
import { updateFocusSetup } from '@/stores/timer';

import { PictureChoice } from '../PictureChoice';

export function CompanionChoice(): ReactElement {
  const { t } = useTranslation();
  const chosen = companionFor(useSetting('focus').companion);
  return (
    <Card title={t('focus.companion')}>
      <Row role="radiogroup" aria-label={t('focus.companion')}>
        {COMPANIONS.map((id) => (
          <PictureChoice
            key={id}
            label={t(`focus.companions.${id}`)}
            selected={id === chosen}
            testID={`companion-${id}`}
            onPress={() => updateFocusSetup({ companion: id })}
          >
            <Companion id={id} size={76} pose={id === chosen ? 'idle' : 'resting'} still={id !== chosen} />
          </PictureChoice>
        ))}
      </Row>
    </Card>
  );
}
