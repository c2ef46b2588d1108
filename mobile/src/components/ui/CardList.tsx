import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { bodyStyles } from './ScrollBody';
import { usePullToRefresh } from './usePullToRefresh';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh(): Promise<unknown>;
  /** Rows that draw their own separator have no gap. */
  hasGap?: boolean;
}

/** A `gap` style would leave offsets that belong to no row, at which FlatList mounts every row. */
function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised body of a screen, with pull to refresh. */
export function CardList<Item extends { id: string }>({
  onRefresh,
  hasGap = true,
  ...props
}: CardListProps<Item>) {
  return (
    <FlatList
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={hasGap ? Separator : undefined}
      ListHeaderComponentStyle={hasGap ? styles.header : undefined}
      ListFooterComponentStyle={hasGap && props.data?.length ? styles.footer : undefined}
      refreshControl={usePullToRefresh(onRefresh)}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      style={bodyStyles.viewport}
      contentContainerStyle={bodyStyles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
