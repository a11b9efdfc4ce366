import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Order']} Order */

const getOrderPath = (orderId) => `/orders/${encodeURIComponent(orderId)}`;

const postOrderAction = async (orderId, action) => {
  const response = await apiClient.post(`${getOrderPath(orderId)}/${action}`);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['PaginatedOrderList']>} */
export const fetchOrders = async (page) => {
  const response = await apiClient.get('/orders', { params: { page } });
  return response.data;
};

/** @returns {Promise<Order>} */
export const fetchOrder = async (orderId) => {
  const response = await apiClient.get(getOrderPath(orderId));
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['PlacedOrder']>} */
export const placeOrder = async (order) => {
  const response = await apiClient.post('/orders', order);
  return response.data;
};

/**
 * Makes the server look up the payment.
 * @returns {Promise<Order>}
 */
export const confirmOrder = (orderId) => postOrderAction(orderId, 'confirm');

/**
 * Makes the server look up the payment, and cancel the order only if it is unpaid.
 * @returns {Promise<Order>}
 */
export const abandonOrder = (orderId) => postOrderAction(orderId, 'abandon');

/** @returns {Promise<Order>} */
export const cancelOrder = (orderId) => postOrderAction(orderId, 'cancel');
