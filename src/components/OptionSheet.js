import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import AppIcon from './AppIcon';
import BottomSheet from './BottomSheet';
import DividedRows from './DividedRows';
import ListRow from './ListRow';

/** A single choice among `options`, each `{ value, label, subtitle, icon, tone }`. */
const OptionSheet = ({ title, options, value, onSelect, onDismiss, children }) => {
  const selectOption = (option) => {
    onDismiss();
    onSelect(option.value);
  };

  const renderIndicator = (isSelected) => (
    <AppIcon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'primary' : 'fieldOutline'}
    />
  );

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        <DividedRows>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.subtitle}
              icon={option.icon}
              tone={option.tone}
              trailing={renderIndicator(option.value === value)}
              onPress={() => selectOption(option)}
            />
          ))}
        </DividedRows>
      </View>
      {children}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});

export default OptionSheet;
