import { fireEvent, screen } from '@testing-library/react-native';

import { buildDiscountOption, buildOffer } from '../../../dev/api-server/fixtures/discounts';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import { buildLocation } from '../../../dev/api-server/fixtures/places';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { searchLocation, typeLocation } from '../../../dev/testing/placeSearch';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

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
  await screen.findByText(/^(Lowest price|No offers nearby)$/);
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
    await pressControl('radio', '400 mg/5 mL');
    await pressControl('radio', '100 mL');

    await submitForm();

    await screen.findByText('Lowest price');
    expect(apiServer.listRequests('GET /discounts').at(-1).query).toMatchObject({
      rxcui: '723',
      strength: '400 mg/5 mL',
      quantity: '100',
      lat: '30.2713',
    });
  });

  test('offers only the quantities of the chosen strength', async () => {
    await renderApp({ path: AMOXICILLIN_PATH });

    await pressControl('radio', '400 mg/5 mL');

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
    await screen.findByDisplayValue('Austin, TX 78701');

    await pressControl('tab', 'Home');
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

  test('can be edited after a failed request', async () => {
    await renderApp({ path: AMOXICILLIN_PATH });
    await screen.findByText('Strength');
    apiServer.failRequests('GET /discounts');
    await submitForm();
    await screen.findByText('That didn’t work');

    await pressButton(/^Edit search/);

    expect(await screen.findByRole('button', { name: 'See prices' })).toBeOnTheScreen();
  });

  test('opens the coupon of a tapped row', async () => {
    await openResults();

    fireEvent.press(screen.getByText('$14.00'));

    expect(await screen.findByText('610020')).toBeOnTheScreen();
  });
});
