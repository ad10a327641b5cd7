import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n';
import type { PagedState, RemoteState } from '../models/remoteState';
import { SkeletonCards } from '../ui/SkeletonCards';
import { useTheme } from '../ui/theme';
import { spacingScale } from '../ui/tokens';
import { RemoteStatus } from './RemoteStatus';

type Props<Item> = {
  query: RemoteState<Item[]> | PagedState<Item>;
  renderItem: (item: Item) => ReactElement;
  keyExtractor: (item: Item) => string;
  /** Shown when the loaded list has no items. */
  empty: ReactElement;
  /** Scrolls with the list, above the items, in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  hasFloatingButton?: boolean;
};

const FLOATING_BUTTON_CLEARANCE = 72;

/** A virtualized list with pull to refresh, pagination and every state of its query. */
export function RemoteList<Item>({
  query,
  renderItem,
  keyExtractor,
  empty,
  header,
  skeleton = <SkeletonCards />,
  hasFloatingButton = false,
}: Props<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paging = 'loadMore' in query ? query : undefined;
  const paddingBottom =
    spacingScale.lg +
    insets.bottom +
    (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);

  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The empty first child gives a non-empty header its top gap. */}
          <View />
          {header}
          <RemoteStatus query={query} skeleton={skeleton} />
        </View>
      }
      ListEmptyComponent={
        query.data ? <View style={styles.item}>{empty}</View> : null
      }
      ListFooterComponent={
        paging?.isLoadingMore ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accent}
            style={styles.item}
          />
        ) : null
      }
      onEndReached={() => paging?.loadMore()}
      // With the default, an item that is inserted first would stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={query.isRefreshing}
          onRefresh={() => query.refresh()}
          tintColor={colors.accent}
          colors={[colors.brand]}
        />
      }
      contentContainerStyle={{
        paddingHorizontal: spacingScale.lg,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, paddingTop: spacingScale.xs },
  item: { paddingTop: spacingScale.md },
});
