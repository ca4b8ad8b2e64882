import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useBodyProps } from '@/components/ui/Screen';
import { SPACE } from '@/constants/spacing';

import { STEADY_CELLS } from './steadyCells';

const styles = StyleSheet.create({ content: { gap: 0 }, root: { flex: 1 }, gap: { height: SPACE.sm } });

/** A screen's long list of full-width rows, which may be swiped. */
export function RowList<Item>(props: FlatListProps<Item>): ReactElement {
  const body = useBodyProps();
  return (
    <GestureHandlerRootView style={styles.root}>
      <FlatList
        {...body}
        {...STEADY_CELLS}
        // A list's estimate of what it has not drawn leaves a flex gap out, so the rows are parted by views.
        contentContainerStyle={[body.contentContainerStyle, styles.content]}
        ItemSeparatorComponent={Gap}
        initialNumToRender={8}
        maxToRenderPerBatch={6}
        windowSize={5}
        {...props}
      />
    </GestureHandlerRootView>
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}
