import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const LIGHT_PALETTE = { land: '#E9EFE6', park: '#D9E9D2', water: '#BFDDF5', road: '#FFFFFF' };
const DARK_PALETTE = { land: '#262E3B', park: '#24392F', water: '#1F3C5C', road: '#414A63' };
const PIN_PATH = 'M12 31C5 22 1 17 1 12a11 11 0 0 1 22 0c0 5-4 10-11 19z';

const Pin = ({ place, region, isSelected, onSelect }) => {
  const { colors } = useTheme();
  const width = isSelected ? 30 : 21;
  const height = (width * 4) / 3;
  const position = {
    left: `${50 + (100 * (place.lng - region.longitude)) / region.longitudeDelta}%`,
    top: `${50 - (100 * (place.lat - region.latitude)) / region.latitudeDelta}%`,
    marginLeft: -width / 2,
    marginTop: -height * 0.8,
    zIndex: isSelected ? 1 : 0,
  };
  return (
    <Pressable
      role="radio"
      aria-label={`Map pin: ${place.name}`}
      aria-checked={isSelected}
      onPress={() => onSelect?.(place)}
      style={[styles.pin, position]}
    >
      <Svg width={width} height={height} viewBox="0 0 24 32">
        <Path
          d={PIN_PATH}
          fill={isSelected ? colors.accent : colors.primary}
          stroke={colors.surface}
          strokeWidth={1.2}
        />
        <Circle cx={12} cy={12} r={4} fill={colors.surface} />
      </Svg>
    </Pressable>
  );
};

/** Stands in for src/services/GoogleMap: real relative positions on a drawn background. */
const FakeMapCanvas = ({ region, places, selectedPlace, onSelect, onLoad }) => {
  const palette = useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => {
    onLoad();
  }, [onLoad]);

  return (
    <>
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={200} fill={palette.land} />
        <Path d="M212 14h62l6 34-70 12zM8 62l52 4 4 24-56 14z" fill={palette.park} />
        <Path
          d="M-10 156C50 120 110 128 180 160s130 26 190-16"
          fill="none"
          stroke={palette.water}
          strokeWidth={20}
        />
        <Path
          d="M0 50l360 34M0 112L360 24M60 0l42 200M200 0l-20 200M290 0l32 200"
          stroke={palette.road}
          strokeWidth={6}
        />
      </Svg>
      {places.map((place) => (
        <Pin
          key={place.placeId}
          place={place}
          region={region}
          isSelected={place === selectedPlace}
          onSelect={onSelect}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
});

export default FakeMapCanvas;
