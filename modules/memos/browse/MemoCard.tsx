import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/spacing';
import { localDay, localTime } from '@/domain/dates';
import type { MemoHead } from '@/domain/entities/memos';
import { paperFor } from '@/domain/memos/papers';
import { navigate } from '@/hooks/navigation';
import { useData } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { usePremium } from '@/stores/access';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/locale';

import { StoredPhoto } from '../StoredPhoto';

/** What the heading above the card already says is left out. */
type Props = { memo: MemoHead; under: 'day' | 'month' | 'category' };

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  facts: { marginTop: SPACE.xs },
  thumbnail: { width: 68, height: 68 },
});

export function MemoCard({ memo, under }: Props): ReactElement {
  const { t } = useTranslation();
  const card = useCardStyles();
  const format = useFormat();
  const today = useToday();
  const { scheme } = useTheme();
  const [, tint] = paperFor(memo.paperId, usePremium()).colours[scheme];
  const category = useData((data) => data.categories.get(memo.categoryId ?? ''));
  const [photo] = memo.photoUris;
  const changed = Date.parse(memo.updatedAt);
  return (
    <Touchable
      testID="memo-row"
      style={[card.surface, styles.card, { backgroundColor: tint }]}
      onPress={() => navigate('MemoEditor', { memoId: memo.id })}
    >
      <Stack gap="xs" grow>
        <Text preset="strong" ink={memo.title ? 'text' : 'muted'} numberOfLines={memo.excerpt ? 1 : 2}>
          {memo.title || t('memos.untitled')}
        </Text>
        {memo.excerpt ? (
          <Text preset="small" ink="muted" numberOfLines={2}>
            {memo.excerpt}
          </Text>
        ) : null}
        <Row gap="xs" wrap style={styles.facts}>
          {under === 'day' ? (
            <Chip icon="clock" label={format.time(localTime(changed))} />
          ) : (
            <Chip icon="calendar" label={format.relativeDay(localDay(changed), today)} />
          )}
          {category && under !== 'category' && <Chip tone="accent" icon="folder" label={category.name} />}
          {memo.photoUris.length > 1 && (
            <Chip icon="image" label={t('memos.photos', { count: memo.photoUris.length })} />
          )}
        </Row>
      </Stack>
      {photo ? <StoredPhoto key={photo} name={photo} fit="cover" style={styles.thumbnail} /> : null}
    </Touchable>
  );
}
