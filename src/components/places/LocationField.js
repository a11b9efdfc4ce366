import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { openAppSettings } from '../../services/links';
import OptionSheet from '../OptionSheet';
import RoundButton from '../RoundButton';
import SearchField from '../SearchField';
import LocationAlert from './LocationAlert';

const OPEN_SETTINGS = { label: 'Open settings', onPress: openAppSettings };
const DEVICE_FAILURES = {
  denied: {
    message:
      'Without location access, we can’t see what’s near you. Type a zip code or city instead.',
    action: OPEN_SETTINGS,
  },
  disabled: {
    message: 'Location is turned off on this phone. Type a zip code or city instead.',
    action: OPEN_SETTINGS,
  },
  unavailable: { message: 'We couldn’t get your location. Type a zip code or city instead.' },
};

/** Takes the `fieldProps` of useSearchLocation. */
const LocationField = ({
  inputRef,
  text,
  error,
  deviceFailure,
  choices,
  isBusy,
  onChangeText,
  onSubmit,
  onSelectDevice,
  onSelectChoice,
  onDismissChoices,
  onRetry,
}) => {
  const selectDevice = () => {
    Keyboard.dismiss();
    onSelectDevice();
  };

  return (
    <View style={styles.control}>
      <SearchField
        ref={inputRef}
        selectTextOnFocus
        label="Zip code, city or state"
        placeholder="Zip code or city"
        autoCapitalize="words"
        autoComplete="postal-code"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        trailing={
          <RoundButton
            icon="crosshairs-gps"
            color="primary"
            label="Use current location"
            isLoading={isBusy}
            onPress={selectDevice}
          />
        }
      />
      {error ? (
        <LocationAlert
          tone="danger"
          icon="alert-circle"
          message={error}
          action={onRetry && { label: 'Retry', icon: 'refresh', onPress: onRetry }}
        />
      ) : null}
      {deviceFailure && !error && (
        <LocationAlert tone="warning" icon="crosshairs-off" {...DEVICE_FAILURES[deviceFailure]} />
      )}
      {choices.length > 0 && (
        <OptionSheet
          title="Which city?"
          options={choices.map((choice) => ({
            value: choice.label,
            label: choice.label,
            icon: 'map-marker',
          }))}
          onSelect={(label) => onSelectChoice(choices.find((choice) => choice.label === label))}
          onDismiss={onDismissChoices}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
});

export default LocationField;
