import { buildPage, sendError, sendRow } from '../responses';

/** Returns no rows until the request's radius reaches `minRadiusKm`. */
export const buildRadiusPage = (rows, { radiusKm, minRadiusKm }) =>
  Number(radiusKm) < minRadiusKm
    ? { ...buildPage([]), widerRadiusKm: minRadiusKm }
    : { ...buildPage(rows), widerRadiusKm: null };

export const addPlaceRoutes = (router, tables) => {
  tables.places = [];
  tables.emergencyRooms = [];
  // The `{ location, choices }` of each typed text.
  tables.locations = new Map();
  // The smallest radius that finds the places and the offers.
  tables.minRadiusKm = 0;

  router.get('/locations', ({ query }, response) => {
    if (tables.locations.has(query.q)) return response.json(tables.locations.get(query.q));
    const message = 'We couldn’t find that city. Check the spelling, or type a zip code.';
    return sendError(response, { status: 400, code: 'unknown_location', message });
  });

  router.get('/places', ({ query }, response) => {
    const places = tables.places.filter((place) => place.kind === query.kind);
    const page = buildRadiusPage(places, { ...query, minRadiusKm: tables.minRadiusKm });
    return response.json({ ...page, location: null, choices: [] });
  });

  router.get('/places/:placeId', ({ params }, response) => {
    const place = tables.places.find(({ placeId }) => placeId === params.placeId);
    return sendRow(response, place);
  });

  router.get('/emergency-rooms', (request, response) => response.json(tables.emergencyRooms));
};
