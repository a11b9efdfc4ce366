import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

const getCoordinate = (place) => ({ latitude: place.lat, longitude: place.lng });

/** Draws `places` within `region`. Without `onSelect` the map is a still picture. */
const GoogleMap = ({ region, places, selectedPlace, onSelect, onLoad }) => {
  const { colors, dark } = useTheme();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const isInteractive = Boolean(onSelect);

  useEffect(() => {
    if (isReady && selectedPlace) {
      mapRef.current.animateCamera({ center: getCoordinate(selectedPlace) });
    }
  }, [isReady, selectedPlace]);

  // Runs last, so that new results show in full although they also change the selection.
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(region);
  }, [isReady, region]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      style={StyleSheet.absoluteFill}
    >
      {places.map((place) => (
        <Marker
          key={place.placeId}
          accessibilityLabel={place.name}
          coordinate={getCoordinate(place)}
          pinColor={place === selectedPlace ? colors.accent : colors.primary}
          zIndex={place === selectedPlace ? 1 : 0}
          onPress={() => onSelect?.(place)}
        />
      ))}
    </MapView>
  );
};

export default GoogleMap;
