import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import ListSkeleton from '../../components/ListSkeleton';
import LocationField from '../../components/places/LocationField';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StatePanel from '../../components/StatePanel';
import { EMERGENCY_NUMBER } from '../../constants/phoneNumbers';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import { callPhoneNumber } from '../../services/links';
import { searchMaps } from '../../services/placeLinks';
import EmergencyRoomResults from './EmergencyRoomResults';

const NearestErScreen = () => {
  // The stored location can be far from where the emergency is.
  const { location, isLocating, focusField, fieldProps } = useSearchLocation({
    startsWithDevice: true,
  });

  return (
    <Screen
      title="Nearest ER"
      pinned={<LocationField {...fieldProps} />}
      footer={
        <ButtonRow>
          <AppButton
            variant="dangerOutlined"
            icon="phone"
            label="Call 911"
            onPress={() => callPhoneNumber(EMERGENCY_NUMBER)}
          />
          <AppButton
            variant="tonal"
            icon="map-search"
            label="ER in Maps"
            accessibilityLabel="Find ER in Maps"
            onPress={() => searchMaps('emergency room')}
          />
        </ButtonRow>
      }
    >
      {location && !isLocating ? (
        <EmergencyRoomResults location={location} />
      ) : (
        <ScreenScrollView>
          {isLocating ? (
            <ListSkeleton />
          ) : (
            <StatePanel
              illustration="location"
              title="Where are you?"
              message="Tell us where to look, or let Maps find an emergency room."
              action={{
                label: 'Type a zip code or city',
                icon: 'keyboard-outline',
                onPress: focusField,
              }}
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
};

export default NearestErScreen;
