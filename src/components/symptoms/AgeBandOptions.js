import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/layout';
import { AGE_BANDS } from '../../constants/symptoms';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import MediaRow from '../MediaRow';

const AgeBandOptions = ({ value, onSelect }) => {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Age" style={styles.options}>
      {Object.entries(AGE_BANDS).map(([ageBand, { label, stage, icon, tone }]) => {
        const isSelected = ageBand === value;
        return (
          <Card
            key={ageBand}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(ageBand)}
            style={[styles.option, { borderColor: isSelected ? colors.primary : colors.surface }]}
          >
            <MediaRow
              leading={<IconTile icon={icon} tone={tone} size={60} />}
              trailing={
                <AppIcon
                  name={isSelected ? 'check-circle' : 'chevron-right'}
                  color={isSelected ? 'primary' : 'secondaryText'}
                />
              }
            >
              <AppText variant="heading">{label}</AppText>
              <AppText variant="secondary">{stage}</AppText>
            </MediaRow>
          </Card>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  option: { borderWidth: 2 },
});

export default AgeBandOptions;
