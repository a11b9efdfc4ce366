import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import { SPACING } from '../constants/layout';

// "Symptoms" then fills its quarter of a 320 dp screen.
const MAX_FONT_SCALE = 1.15;

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const { colors, cardShadow } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    boxShadow: cardShadow,
    paddingBottom: insets.bottom,
  };

  const selectTab = (route, isSelected) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name, route.params);
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'secondaryText';
        const backgroundColor = isSelected ? colors.accentContainer : colors.surface;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={[styles.indicator, { backgroundColor }]}>
              <AppIcon name={descriptors[route.key].options.tabIcon} color={color} />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {route.name}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pressed: { opacity: 0.6 },
  indicator: { borderRadius: 16, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

export default TabBar;
