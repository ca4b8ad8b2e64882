import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/navigation';
import { useData } from '@/hooks/useData';
import { CompanionChoice } from '@/modules/focus/setup/CompanionChoice';
import { RoundOptions } from '@/modules/focus/setup/RoundOptions';
import { RunningCard } from '@/modules/focus/setup/RunningCard';
import { SetupCard } from '@/modules/focus/setup/SetupCard';
import { TodayTotal } from '@/modules/focus/setup/TodayTotal';
import { useLengthForm } from '@/modules/focus/setup/useLengthForm';
import { SoundRow } from '@/modules/sounds/SoundRow';
import { timerOf } from '@/stores/timer';

export function FocusScreen({ route }: ScreenProps<'Focus'>): ReactElement {
  const { t } = useTranslation();
  const timer = useData(timerOf);
  const form = useLengthForm();
  return (
    <Screen>
      <Header kicker={t('focus.kicker')} title={t('tabs.Focus')}>
        <TodayTotal />
      </Header>
      <ScrollBody>
        {timer && <RunningCard planTitle={timer.planTitle} />}
        <SetupCard params={route.params} form={form} running={timer !== undefined} />
        <CompanionChoice />
        <Card>
          <View>
            <SoundRow />
            <RoundOptions form={form} />
          </View>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
