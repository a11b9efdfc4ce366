import { buildOrder, buildProduct } from '../fixtures/store';
import { buildPage, requireToken, sendRow } from '../responses';

const findRow = (rows, request) => rows.find((row) => row.id === request.params.id);

/** To stand in for the gateway, a test sets the status of the row in `tables.orders`. */
export const addStoreRoutes = (router, tables) => {
  tables.productCategories = [{ id: 'feeding', name: 'Feeding' }];
  tables.products = [buildProduct()];
  tables.orders = [];

  router.get('/product-categories', (request, response) => response.json(tables.productCategories));
  router.get('/products', (request, response) => response.json(buildPage(tables.products)));
  router.get('/products/:id', (request, response) =>
    sendRow(response, findRow(tables.products, request)),
  );
  router.get('/product-variants', (request, response) =>
    response.json(
      tables.products.flatMap(({ priceCents, variants }) =>
        variants.map(({ id, stock }) => ({ id, priceCents, stock })),
      ),
    ),
  );

  const sendOrder = (request, response) => sendRow(response, findRow(tables.orders, request));

  router.use('/orders', requireToken);
  router.get('/orders', (request, response) => response.json(buildPage(tables.orders)));
  router.post('/orders', (request, response) => {
    const { id, shipTo } = request.body;
    tables.orders.unshift(buildOrder({ id, shipTo, status: 'pending_payment', paidAt: null }));
    response.status(201).json({ ...tables.orders[0], clientSecret: 'client-secret' });
  });
  router.get('/orders/:id', sendOrder);
  router.post('/orders/:id/confirm', sendOrder);
  router.post('/orders/:id/abandon', (request, response) => {
    const order = findRow(tables.orders, request);
    if (order?.status === 'pending_payment') order.status = 'cancelled';
    sendRow(response, order);
  });
  router.post('/orders/:id/cancel', (request, response) => {
    const order = findRow(tables.orders, request);
    const fields = { status: 'cancelled', refundStatus: 'refunded', canCancel: false };
    sendRow(response, order && Object.assign(order, fields));
  });
};
