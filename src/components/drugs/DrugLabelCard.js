import { StyleSheet, View } from 'react-native';

import { getDrugForm } from '../../constants/drugForms';
import { SPACING } from '../../constants/layout';
import { capitalizeFirstLetter, formatList } from '../../utils/text';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import SectionHeader from '../SectionHeader';

const LabelFact = ({ title, children }) => (
  <View style={styles.fact}>
    <AppText variant="label" color="secondaryText">
      {title}
    </AppText>
    {children}
  </View>
);

const DrugLabelCard = ({ drug: { ingredients, brandNames, strengths, forms } }) => (
  <Card>
    <SectionHeader title="On the label" />
    <LabelFact title={ingredients.length > 1 ? 'Active ingredients' : 'Active ingredient'}>
      <AppText>{capitalizeFirstLetter(formatList(ingredients))}</AppText>
    </LabelFact>
    {brandNames.length > 0 && (
      <LabelFact title="Brand names">
        <AppText>{brandNames.join(', ')}</AppText>
      </LabelFact>
    )}
    {strengths.length > 0 && (
      <LabelFact title="Strengths">
        <View style={styles.badges}>
          {strengths.map((strength) => (
            <Badge key={strength} label={strength} />
          ))}
        </View>
      </LabelFact>
    )}
    {forms.length > 0 && (
      <LabelFact title="Forms">
        <View style={styles.badges}>
          {forms.map((form) => (
            <Badge key={form} {...getDrugForm(form)} />
          ))}
        </View>
      </LabelFact>
    )}
  </Card>
);

const styles = StyleSheet.create({
  fact: { gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default DrugLabelCard;
