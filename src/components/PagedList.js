import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import { flattenPages } from '../api/pagination';
import AppButton from './AppButton';
import ScreenList from './ScreenList';

/** A ScreenList over an infinite query that has data. Loads the next page near the end. */
const PagedList = ({ query, ...listProps }) => {
  const { colors } = useTheme();
  const rows = useMemo(() => flattenPages(query.data), [query.data]);
  const canLoadMore = query.hasNextPage && !query.isFetching;

  const renderFooter = () => {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
    }
    if (!canLoadMore) return null;
    return <AppButton variant="outlined" label="Show more" onPress={query.fetchNextPage} />;
  };

  return (
    <ScreenList
      data={rows}
      onRefresh={query.refetch}
      onEndReached={() => canLoadMore && !query.isError && query.fetchNextPage()}
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
};

export default PagedList;
