import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from './Button.js';
import { hasData, QueryState } from './QueryState.js';
import { useScrollProps } from './screen/useScrollProps.js';

/** The body of a `<Screen scroll={false}>` for a `useApiList` result. Pass `items` to add pending ones. */
export function PagedList({
  list,
  items = hasData(list) ? list.items : [],
  renderItem,
  header,
  empty,
  onRefresh,
  ...props
}) {
  const { t } = useTranslation();
  const loadMore = () => list.hasNextPage && list.fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      {...useScrollProps(onRefresh ?? list.refetch)}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryState query={list}>{() => empty}</QueryState>}
      ListFooterComponent={
        list.hasNextPage ? (
          <Button
            variant="plain"
            label={t('common.showMore')}
            busy={list.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      onEndReached={() => list.isError || loadMore()}
      {...props}
    />
  );
}
