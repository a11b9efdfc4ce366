import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FIRST_AID_CREDIT, FIRST_AID_STEPS } from '../../constants/emergencyHelp';
import { RADIUS, SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SegmentedChoice from '../SegmentedChoice';

const AGE_GROUPS = [
  { value: 'infant', label: 'Under 1 year' },
  { value: 'child', label: '1 year and up' },
];

/** `topic` is a key of FIRST_AID_STEPS. `children` follow the last step. */
const FirstAidCard = ({ topic, ageGroup, onChangeAgeGroup, children }) => {
  const { colors } = useTheme();
  return (
    <Card>
      <SegmentedChoice
        label="Age"
        options={AGE_GROUPS}
        value={ageGroup}
        onChange={onChangeAgeGroup}
      />
      <DividedRows>
        {FIRST_AID_STEPS[topic][ageGroup].map(({ title, figures = [], detail }, index) => (
          <View key={title} accessible style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.dangerContainer }]}>
              <AppText variant="cardTitle" color="danger" align="center">
                {index + 1}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="cardTitle">{title}</AppText>
              {figures.map((figure) => (
                <AppText key={figure} variant="bodyStrong" color="danger">
                  {figure}
                </AppText>
              ))}
              <AppText>{detail}</AppText>
            </View>
          </View>
        ))}
      </DividedRows>
      {children}
      <AppText variant="secondary">{FIRST_AID_CREDIT}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.md },
  number: { borderRadius: RADIUS.pill, minWidth: 30, padding: SPACING.xs },
  text: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.xs },
});

export default FirstAidCard;
