import { callPlace, openDirections } from '../../services/placeLinks';
import AppButton from '../AppButton';
import ButtonRow from '../ButtonRow';

/** `mainAction` is `call` or `directions`, and gets the filled button. */
const PlaceActions = ({ place, mainAction }) => (
  <ButtonRow>
    {place.phone && (
      <AppButton
        variant={mainAction === 'call' ? 'filled' : 'tonal'}
        icon="phone"
        label="Call"
        accessibilityLabel={`Call ${place.name}`}
        onPress={() => callPlace(place)}
      />
    )}
    <AppButton
      variant={mainAction === 'directions' ? 'filled' : 'tonal'}
      icon="directions"
      label="Directions"
      accessibilityLabel={`Directions to ${place.name}`}
      onPress={() => openDirections(place)}
    />
  </ButtonRow>
);

export default PlaceActions;
