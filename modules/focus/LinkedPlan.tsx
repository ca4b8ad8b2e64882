import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanPicker } from '@/components/PlanPicker';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT, SPACE } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import type { OccurrenceRef } from '@/domain/plans/occurrences';
import { themedStyles } from '@/hooks/useTheme';

type Props = {
  plan: (OccurrenceRef & { title: string }) | null;
  onChange: (ref: OccurrenceRef | null) => void;
};

const useStyles = themedStyles((theme) => ({
  linked: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    backgroundColor: wash(theme.fill.accent),
  },
  change: {
    flex: 1,
    minHeight: LAYOUT.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  title: { flex: 1 },
}));

/** The plan that a session is spent on, or the dashed button that links one. */
export function LinkedPlan({ plan, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <>
      {plan ? (
        <View style={styles.linked}>
          <Touchable
            aria-label={t('focus.linked', { title: plan.title })}
            testID="focus-plan"
            style={styles.change}
            onPress={pick}
          >
            <Icon name="target" ink="accent" />
            <Text preset="label" numberOfLines={2} style={styles.title}>
              {plan.title}
            </Text>
          </Touchable>
          <IconButton
            bare
            icon="x"
            label={t('focus.unlink')}
            testID="focus-unlink"
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <Button
          small
          kind="dashed"
          icon="plus-circle"
          label={t('focus.link')}
          testID="focus-link"
          onPress={pick}
        />
      )}
      {picking && <PlanPicker selected={plan} onPick={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
