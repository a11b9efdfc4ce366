import { Platform } from 'react-native';

import { callPhoneNumber, openUrl } from './links';

const MAPS_URLS = Platform.select({
  ios: { directions: 'https://maps.apple.com/?daddr=', search: 'https://maps.apple.com/?q=' },
  default: {
    directions: 'https://www.google.com/maps/dir/?api=1&destination=',
    search: 'https://www.google.com/maps/search/?api=1&query=',
  },
});
const POST_OFFICE_BOX = /^(p\.? ?o\.?|post office)? ?box\b[^,]*/i;

// An approximate position is the center of a zip code, and a PO box is at the post office.
const getDestination = ({ isApproximate, name, address, lat, lng }) =>
  isApproximate ? address.replace(POST_OFFICE_BOX, () => name) : `${lat},${lng}`;

export const openDirections = (place) =>
  openUrl(
    MAPS_URLS.directions + encodeURIComponent(getDestination(place)),
    `Maps didn’t open. The address is ${place.address}.`,
  );

export const searchMaps = (searchText) =>
  openUrl(MAPS_URLS.search + encodeURIComponent(searchText), 'Maps didn’t open on this phone.');

export const callPlace = (place) => callPhoneNumber(place.phone.replace(/ ext\. \d+$/, ''));
