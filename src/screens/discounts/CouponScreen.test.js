import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildDiscountOption, buildOffer } from '../../../dev/api-server/fixtures/discounts';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { buildLocation } from '../../../dev/api-server/fixtures/places';
import { findHeading, pressButton } from '../../../dev/testing/interactions';
import { typeLocation } from '../../../dev/testing/placeSearch';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import { getCalendarDate } from '../../utils/dateFormat';

const AMOXICILLIN_PATH = 'discounts?rxcui=723';

const openCoupon = async (offerFields) => {
  apiServer.tables.offers = [buildOffer({ price: 7.4, ...offerFields })];
  await renderApp({ path: AMOXICILLIN_PATH });
  await typeLocation('78701');
  await pressButton('See prices');
  await pressButton('Show at the counter');
  await findHeading('Coupon');
};

const restartOffline = async (path) => {
  terminateApp();
  await setOffline(true);
  await renderApp({ path });
};

const removeStoredCoupon = async () => {
  await openCoupon();
  await restartOffline('discounts');
  await pressButton(/\$7.40/);
  await pressButton('Remove coupon');
  await screen.findByText('Pay less for a prescription');
};

beforeEach(() => {
  const { tables } = apiServer;
  tables.drugs = [buildDrug({ rxcui: '723', name: 'amoxicillin' })];
  tables.locations.set('78701', { location: buildLocation(), choices: [] });
  tables.discountOptions = [buildDiscountOption()];
});

test('a code keeps its leading zeros', async () => {
  await openCoupon({ bin: '003858' });

  expect(screen.getByText('003858')).toBeOnTheScreen();
});

test.each(['discounts', AMOXICILLIN_PATH])('a coupon opens offline from %s', async (path) => {
  await openCoupon();
  await restartOffline(path);

  await pressButton(/\$7.40/);

  expect(await screen.findByText(/^Valid through/)).toBeOnTheScreen();
});

test('a coupon stays on its last day', async () => {
  await openCoupon({ validUntil: getCalendarDate(new Date()) });

  expect(screen.getByText(/^Valid through/)).toBeOnTheScreen();
});

test('a coupon is hidden after its last day', async () => {
  await openCoupon({ validUntil: getCalendarDate(subDays(new Date(), 1)) });

  expect(screen.getByText('This coupon is no longer here')).toBeOnTheScreen();
});

test('a removed coupon is no longer listed', async () => {
  await removeStoredCoupon();

  await waitFor(() => expect(screen.queryByText('Your coupons')).not.toBeOnTheScreen());
});

test('Undo restores a removed coupon', async () => {
  await removeStoredCoupon();

  await pressButton('Undo');

  expect(await screen.findByText('Your coupons')).toBeOnTheScreen();
});
