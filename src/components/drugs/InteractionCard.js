import { StyleSheet, View } from 'react-native';

import { SEVERITY_BADGES } from '../../constants/interactions';
import { SPACING } from '../../constants/layout';
import { formatDrugName } from '../../utils/drugNames';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';

/** `interaction` is a row of POST /interactions. `namesByRxcui` has the names that were entered. */
const InteractionCard = ({ interaction, namesByRxcui = {} }) => {
  const drugs = [
    { name: interaction.nameA, label: namesByRxcui[interaction.rxcuiA] },
    { name: interaction.nameB, label: namesByRxcui[interaction.rxcuiB] },
  ];
  const renamedDrugs = drugs.filter(({ name, label }) => label && label !== formatDrugName(name));
  return (
    <Card style={styles.card}>
      <View style={styles.badges}>
        <Badge {...SEVERITY_BADGES[interaction.severity]} />
        {interaction.sharedIngredients.length > 0 && (
          <Badge label="Same ingredient" icon="content-duplicate" tone="tertiary" />
        )}
      </View>
      <AppText role="heading" variant="cardTitle">
        {drugs.map(({ name, label }) => label ?? formatDrugName(name)).join(' with ')}
      </AppText>
      <AppText>{interaction.description}</AppText>
      {renamedDrugs.length > 0 && (
        <AppText variant="secondary">
          {renamedDrugs.map(({ name, label }) => `${label}: ${name}`).join('\n')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default InteractionCard;
