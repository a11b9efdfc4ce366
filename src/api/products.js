import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['ProductCategory'][]>} */
export const fetchProductCategories = async () => {
  const response = await apiClient.get('/product-categories');
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['PaginatedProductList']>} */
export const fetchProducts = async ({ categoryId, searchText, page, signal }) => {
  const params = { categoryId, q: searchText, page };
  const response = await apiClient.get('/products', { params, signal });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['Product']>} */
export const fetchProduct = async (productId) => {
  const response = await apiClient.get(`/products/${encodeURIComponent(productId)}`);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['VariantAvailability'][]>} */
export const fetchAvailability = async (variantIds) => {
  const response = await apiClient.get('/product-variants', {
    params: { id: variantIds },
    // Sends id=a&id=b instead of id[]=a&id[]=b.
    paramsSerializer: { indexes: null },
  });
  return response.data;
};
