import type { ComponentProps, ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { useBodyProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import type { MemoHead } from '@/domain/entities/memos';

import { MemoCard } from './MemoCard';

type CardProps = ComponentProps<typeof MemoCard>;

export type Section = { key: string; title: string; under: CardProps['under']; memos: readonly MemoHead[] };

type Item = { key: string; title: string } | { key: string; card: CardProps };

type Props = Pick<
  FlatListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> & {
  sections: readonly Section[];
};

const styles = StyleSheet.create({ list: { gap: SPACE.sm }, heading: { marginTop: SPACE.md } });

const itemsOf = ({ key, title, under, memos }: Section): Item[] =>
  memos.length === 0
    ? []
    : [
        { key: `heading/${key}`, title },
        ...memos.map((memo) => ({ key: `memo/${memo.id}`, card: { memo, under } })),
      ];

const renderItem = ({ item }: { item: Item }): ReactElement =>
  'card' in item ? (
    <MemoCard {...item.card} />
  ) : (
    <Text preset="kicker" ink="muted" role="heading" aria-level={2} style={styles.heading}>
      {item.title}
    </Text>
  );

export function MemoList({ sections, ...props }: Props): ReactElement {
  const body = useBodyProps();
  return (
    <FlatList
      {...body}
      {...props}
      contentContainerStyle={[body.contentContainerStyle, styles.list]}
      data={sections.flatMap(itemsOf)}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={5}
    />
  );
}
