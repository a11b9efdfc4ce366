import { addAccountRoutes } from './accounts';
import { addArticleRoutes } from './articles';
import { addBabyRoutes } from './babies';
import { addConditionRoutes } from './conditions';
import { addDiscountRoutes } from './discounts';
import { addDoseRoutes } from './doses';
import { addDrugRoutes } from './drugs';
import { addHealthLogRoutes } from './healthLog';
import { addMedicationRoutes } from './medications';
import { addPlaceRoutes } from './places';
import { addSavedItemRoutes } from './savedItems';
import { addStoreRoutes } from './store';

/** Each function creates its tables in `tables` and adds its routes to the Express router. */
export const addRoutes = (router, tables) => {
  router.get('/health', (request, response) => response.json({ status: 'ok' }));
  addAccountRoutes(router, tables);
  addArticleRoutes(router, tables);
  addBabyRoutes(router, tables);
  addConditionRoutes(router, tables);
  addDiscountRoutes(router, tables);
  addDoseRoutes(router, tables);
  addDrugRoutes(router, tables);
  addHealthLogRoutes(router, tables);
  addMedicationRoutes(router, tables);
  addPlaceRoutes(router, tables);
  addSavedItemRoutes(router, tables);
  addStoreRoutes(router, tables);
};
