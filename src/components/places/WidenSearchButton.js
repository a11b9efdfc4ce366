import { formatWholeDistance } from '../../utils/distance';
import AppButton from '../AppButton';

/** `radiusKm` is the server's `widerRadiusKm`, which is null when no radius finds more. */
const WidenSearchButton = ({ radiusKm, unitSystem, variant, onWiden }) =>
  radiusKm ? (
    <AppButton
      variant={variant}
      icon="map-marker-radius"
      label={`Search within ${formatWholeDistance(radiusKm, unitSystem)}`}
      onPress={() => onWiden(radiusKm)}
    />
  ) : null;

export default WidenSearchButton;
