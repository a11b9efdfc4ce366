import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { PAID_STATUSES } from '../constants/store';
import { useSession } from '../context/SessionContext';
import { showToast } from '../services/toast';
import { orderKeys } from './orders';
import { resolvePendingOrder, usePendingOrderId } from './pendingOrder';
import { useIsCheckingOut } from './useCheckoutMutation';

const RETRY_INTERVAL_MS = 10_000;

/** Completes a checkout that a lost connection or a terminated app interrupted. */
export const usePendingOrderSync = () => {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const orderId = usePendingOrderId();
  const isCheckingOut = useIsCheckingOut();

  useQuery({
    queryKey: orderKeys.pending(orderId),
    queryFn: async () => {
      const order = await resolvePendingOrder();
      if (PAID_STATUSES.includes(order?.status)) {
        showToast('Your payment went through, and your order is confirmed.', {
          label: 'View',
          onPress: () => navigation.navigate('Order', { orderId: order.id }),
        });
      }
      return order;
    },
    enabled: orderId !== null && isSignedIn && !isCheckingOut,
    refetchInterval: RETRY_INTERVAL_MS,
    staleTime: 0,
  });
};
