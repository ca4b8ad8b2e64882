import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

type Props = { title: string; line?: string | null; onTurn: (direction: 1 | -1) => void };

export function Pager({ title, line, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('calendar.previous')}
        testID="calendar-previous"
        onPress={() => onTurn(-1)}
      />
      <Stack grow style={{ gap: 0 }}>
        <Text
          preset="subheading"
          role="heading"
          aria-level={2}
          centred
          testID="calendar-title"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {line ? (
          <Text preset="caption" ink="muted" centred>
            {line}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon="chevron-right"
        label={t('calendar.next')}
        testID="calendar-next"
        onPress={() => onTurn(1)}
      />
    </Row>
  );
}
