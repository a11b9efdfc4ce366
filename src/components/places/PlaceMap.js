import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { calculateRegion } from '../../utils/mapRegion';
import AppButton from '../AppButton';
import Card from '../Card';
import ListRow from '../ListRow';

// The map has no error callback, so failure is the absence of its load event.
export const MAP_TIMEOUT_MS = 10_000;
const WINDOW_HEIGHT_FRACTION = 0.22;

/** Shows `places` and the optional search `origin`. Renders nothing when the app has no map. */
const PlaceMap = ({ origin, places, selectedPlace, onSelect, style }) => {
  const { MapCanvas } = useServices().map;
  const { colors } = useTheme();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const [status, setStatus] = useState('loading');
  const markLoaded = useCallback(() => setStatus('loaded'), []);
  const region = useMemo(
    () => calculateRegion(origin ? [origin, ...places] : places),
    [origin, places],
  );

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), MAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (!MapCanvas) return null;
  if (status === 'failed') {
    return (
      <Card style={[styles.failure, style]}>
        <ListRow
          title="The map didn’t load"
          trailing={
            <AppButton
              variant="text"
              label="Retry"
              accessibilityLabel="Retry the map"
              onPress={() => setStatus('loading')}
            />
          }
        />
      </Card>
    );
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.neutralContainer, height }, style]}>
      <MapCanvas
        region={region}
        places={places}
        selectedPlace={selectedPlace}
        onSelect={onSelect}
        onLoad={markLoaded}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  failure: { paddingVertical: 0 },
});

export default PlaceMap;
