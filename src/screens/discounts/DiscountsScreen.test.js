import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildDiscountOption, buildOffer } from '../../../dev/api-server/fixtures/discounts';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { buildLocation } from '../../../dev/api-server/fixtures/places';
import { pressButton } from '../../../dev/testing/interactions';
import { searchLocation, typeLocation } from '../../../dev/testing/placeSearch';
import { apiServer, renderApp, setOffline, terminateApp } from '../../../dev/testing/renderApp';
import { getCalendarDate } from '../../utils/dateFormat';

const AMOXICILLIN_PATH = 'discounts?rxcui=723';

const selectAmoxicillin = async () => {
  fireEvent.changeText(await screen.findByLabelText('Medicine name'), 'amox');
  fireEvent.press(await screen.findByText('Amoxicillin'));
};

const submitForm = async () => {
  await typeLocation('78701');
  await pressButton('See prices');
  await screen.findByRole('button', { name: /^Edit search/ });
};

const openResults = async () => {
  await renderApp({ path: AMOXICILLIN_PATH });
  await submitForm();
};

const openCouponAndRestartOffline = async (path) => {
  await openResults();
  await pressButton('Show at the counter');
  await screen.findByText(/^Valid through/);
  terminateApp();
  await setOffline(true);
  await renderApp({ path });
};

beforeEach(() => {
  const { tables } = apiServer;
  tables.drugs = [buildDrug({ rxcui: '723', name: 'amoxicillin' })];
  tables.locations.set('78701', { location: buildLocation(), choices: [] });
  tables.discountOptions = [
    buildDiscountOption({ strength: '250 mg/5 mL', quantity: 150 }),
    buildDiscountOption({ strength: '400 mg/5 mL', quantity: 75 }),
    buildDiscountOption({ strength: '400 mg/5 mL', quantity: 100 }),
  ];
  tables.offers = [buildOffer({ price: 7.4 }), buildOffer({ price: 14, bin: '610020' })];
});

describe('search', () => {
  test('sends the chosen drug, strength, quantity and location', async () => {
    await renderApp({ path: 'discounts' });
    await selectAmoxicillin();
    fireEvent.press(await screen.findByRole('radio', { name: '400 mg/5 mL' }));
    fireEvent.press(screen.getByRole('radio', { name: '100 mL' }));

    await submitForm();

    expect(apiServer.listRequests('GET /discounts').at(-1).query).toMatchObject({
      rxcui: '723',
      strength: '400 mg/5 mL',
      quantity: '100',
      lat: '30.2713',
    });
  });

  test('offers only the quantities of the chosen strength', async () => {
    await renderApp({ path: AMOXICILLIN_PATH });

    fireEvent.press(await screen.findByRole('radio', { name: '400 mg/5 mL' }));

    expect(screen.getByRole('radio', { name: '75 mL' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: '150 mL' })).toBeNull();
  });

  test('asks for a missing location', async () => {
    await renderApp({ path: AMOXICILLIN_PATH });

    await pressButton('See prices');

    expect(screen.getByText('Type a zip code or city, or use your location.')).toBeOnTheScreen();
  });

  test('starts with the location of the Doctors tab', async () => {
    await renderApp({ path: 'doctors' });
    await searchLocation('78701');
    await screen.findByText('Nearest first');

    fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await pressButton('Discounts');
    await selectAmoxicillin();

    expect(await screen.findByDisplayValue('Austin, TX 78701')).toBeOnTheScreen();
  });

  test('says that a drug has no offers', async () => {
    apiServer.tables.discountOptions = [];

    await renderApp({ path: AMOXICILLIN_PATH });

    expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('shows prices with two decimals', async () => {
    await openResults();

    const prices = screen.getAllByText(/^\$/).map((element) => element.props.children);
    expect(prices).toEqual(['$7.40', '$14.00']);
  });

  test('says that a coupon is not insurance', async () => {
    await openResults();

    expect(screen.getByText(/This is not insurance/)).toBeOnTheScreen();
  });

  test('widens a search without a pharmacy nearby', async () => {
    apiServer.tables.minRadiusKm = 100;
    await openResults();

    await pressButton('Search within 62 mi');

    expect(await screen.findByText('$7.40')).toBeOnTheScreen();
  });

  test('opens the coupon of a tapped row', async () => {
    await openResults();

    fireEvent.press(screen.getByText('$14.00'));

    expect(await screen.findByText('610020')).toBeOnTheScreen();
  });
});

describe('opened coupon', () => {
  test.each(['discounts', AMOXICILLIN_PATH])(
    'opens offline from %s with its leading zeros',
    async (path) => {
      await openCouponAndRestartOffline(path);

      fireEvent.press(await screen.findByText('$7.40'));

      expect(await screen.findByText('003858')).toBeOnTheScreen();
    },
  );

  test('stays on its last day', async () => {
    apiServer.tables.offers = [buildOffer({ validUntil: getCalendarDate(new Date()) })];

    await openCouponAndRestartOffline('discounts');

    expect(screen.getByText('Your coupons')).toBeOnTheScreen();
  });

  test('is hidden after its last day', async () => {
    apiServer.tables.offers = [buildOffer({ validUntil: getCalendarDate(subDays(new Date(), 1)) })];
    await openResults();

    await pressButton('Show at the counter');

    expect(await screen.findByText('This coupon is no longer here')).toBeOnTheScreen();
  });

  test('is restored by Undo after its removal', async () => {
    await openCouponAndRestartOffline('discounts');
    fireEvent.press(screen.getByText('$7.40'));
    await pressButton('Remove coupon');
    await screen.findByText('Pay less for a prescription');
    expect(screen.queryByText('Your coupons')).toBeNull();

    await pressButton('Undo');

    expect(await screen.findByText('Your coupons')).toBeOnTheScreen();
  });
});
