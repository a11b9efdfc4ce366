import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import AppButton from '../../components/AppButton';
import LocationField from '../../components/places/LocationField';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SegmentedChoice from '../../components/SegmentedChoice';
import StatePanel from '../../components/StatePanel';
import { PLACE_KINDS } from '../../constants/places';
import { SPECIALTY_LABELS } from '../../constants/specialties';
import { useServices } from '../../context/ServicesContext';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import PlaceResults from './PlaceResults';

const KIND_OPTIONS = Object.entries(PLACE_KINDS).map(([value, { pluralLabel }]) => ({
  value,
  label: pluralLabel,
}));
// On a shorter screen, or with larger text, the map would leave too little height for the list.
const MIN_HEIGHT_FOR_MAP = 600;

/** Ignores a deep link's unknown values. A specialty implies the kind `doctor`. */
const readFilters = ({ kind, specialty } = {}) => {
  if (Object.hasOwn(SPECIALTY_LABELS, specialty)) return { kind: 'doctor', specialty };
  return { kind: Object.hasOwn(PLACE_KINDS, kind) ? kind : 'doctor' };
};

const FindCareScreen = ({ navigation, route }) => {
  const { kind, specialty } = readFilters(route.params);
  const { location, isLocating, selectDevice, focusField, fieldProps } = useSearchLocation();
  const { height, fontScale } = useWindowDimensions();
  const [showsMap, setShowsMap] = useState(height / fontScale >= MIN_HEIGHT_FOR_MAP);
  const canShowMap = useServices().map.MapCanvas !== null && location !== null;
  const locationAction = fieldProps.deviceFailure
    ? { label: 'Type a zip code or city', icon: 'keyboard-outline', onPress: focusField }
    : {
        label: 'Use my location',
        icon: 'crosshairs-gps',
        isLoading: isLocating,
        onPress: selectDevice,
      };

  return (
    <Screen
      isTabRoot
      title="Find care"
      actions={
        canShowMap && (
          <RoundButton
            icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
            label={showsMap ? 'Hide map' : 'Show map'}
            onPress={() => setShowsMap(!showsMap)}
          />
        )
      }
      pinned={
        <>
          <LocationField {...fieldProps} />
          <SegmentedChoice
            background="surface"
            label="Kind of place"
            options={KIND_OPTIONS}
            value={kind}
            onChange={(value) => navigation.setParams({ kind: value, specialty: undefined })}
          />
        </>
      }
    >
      {location ? (
        <PlaceResults location={location} kind={kind} specialty={specialty} showsMap={showsMap} />
      ) : (
        <ScreenScrollView>
          <StatePanel
            illustration="location"
            title="Where should we look?"
            message={
              specialty
                ? `Choose a location to see the nearest results for “${SPECIALTY_LABELS[specialty]}”.`
                : `Choose a location to see the nearest ${PLACE_KINDS[kind].pluralLabel.toLowerCase()}.`
            }
            action={locationAction}
          >
            <AppButton
              variant="dangerOutlined"
              icon="alert"
              label="Nearest ER"
              onPress={() => navigation.navigate('NearestEr')}
            />
          </StatePanel>
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default FindCareScreen;
