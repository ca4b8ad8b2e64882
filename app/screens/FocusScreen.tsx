import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen, useBodyProps } from '@/components/ui/Screen';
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
  const bodyProps = useBodyProps();
  const body = useRef<ScrollView>(null);
  // A new session or a newly linked plan is at the top, wherever the tab was left.
  useEffect(() => body.current?.scrollTo({ y: 0, animated: false }), [timer?.id, route.params?.planId]);
  return (
    <Screen>
      <Header kicker={t('focus.kicker')} title={t('tabs.Focus')}>
        <TodayTotal />
      </Header>
      <ScrollView ref={body} {...bodyProps}>
        {timer && <RunningCard planTitle={timer.planTitle} />}
        <SetupCard params={route.params} form={form} running={timer !== undefined} />
        <CompanionChoice />
        <Card>
          <View>
            <SoundRow />
            <RoundOptions form={form} />
          </View>
        </Card>
      </ScrollView>
    </Screen>
  );
}
