import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { cancelOrder, fetchOrder, fetchOrders } from '../api/orders';
import { PAGINATION_OPTIONS } from '../api/pagination';
import { queryClient } from '../services/queryClient';
import { refetchProducts } from './products';

export const orderKeys = {
  all: ['orders'],
  list: ['orders', 'list'],
  detail: (orderId) => ['orders', 'detail', orderId],
  pending: (orderId) => ['orders', 'pending', orderId],
};

/** Stores an order whose status has changed, which also changes the products' stock. */
export const cacheOrder = (order) => {
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  queryClient.invalidateQueries({ queryKey: orderKeys.list });
  refetchProducts();
};

export const useOrdersQuery = () =>
  useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: orderKeys.list,
    queryFn: ({ pageParam }) => fetchOrders(pageParam),
  });

export const useOrderQuery = (orderId) =>
  useQuery({ queryKey: orderKeys.detail(orderId), queryFn: () => fetchOrder(orderId) });

export const useLastAddress = () => useOrdersQuery().data?.pages[0].results[0]?.shipTo;

export const useCancelOrderMutation = () =>
  useMutation({
    mutationFn: cancelOrder,
    onSuccess: cacheOrder,
    onError: () => {
      queryClient.invalidateQueries({ queryKey: orderKeys.all });
    },
  });
