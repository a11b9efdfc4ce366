import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import PagedList from '../../components/PagedList';
import QueryView from '../../components/QueryView';
import StatePanel from '../../components/StatePanel';
import OrderCard from '../../components/store/OrderCard';
import { useOrdersQuery } from '../../hooks/orders';
import { openTab } from '../../navigation/openTab';

const OrderList = () => {
  const navigation = useNavigation();
  const query = useOrdersQuery();
  const openOrder = useCallback(
    (orderId) => navigation.navigate('Order', { orderId }),
    [navigation],
  );

  return (
    <QueryView query={query}>
      {() => (
        <PagedList
          query={query}
          renderItem={({ item }) => <OrderCard order={item} onSelect={openOrder} />}
          ListEmptyComponent={
            <StatePanel
              illustration="bag"
              title="No orders yet"
              message="You can follow each order here."
              action={{ label: 'Browse the store', onPress: () => openTab(navigation, 'Store') }}
            />
          }
        />
      )}
    </QueryView>
  );
};

export default OrderList;
