import { StyleSheet, View } from 'react-native';

import { SEVERITY_BADGES } from '../../constants/interactions';
import { SPACING } from '../../constants/layout';
import { formatDrugName } from '../../utils/drugNames';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';

/** `interaction` is a row of POST /interactions. `namesByRxcui` replaces its generic names. */
const InteractionCard = ({ interaction, namesByRxcui = {} }) => {
  const nameA = namesByRxcui[interaction.rxcuiA] ?? formatDrugName(interaction.nameA);
  const nameB = namesByRxcui[interaction.rxcuiB] ?? formatDrugName(interaction.nameB);
  return (
    <Card style={styles.card}>
      <View style={styles.badges}>
        <Badge {...SEVERITY_BADGES[interaction.severity]} />
        {interaction.sharedIngredients.length > 0 && (
          <Badge label="Same ingredient" icon="content-duplicate" tone="tertiary" />
        )}
      </View>
      <AppText role="heading" variant="cardTitle">
        {`${nameA} with ${nameB}`}
      </AppText>
      <AppText>{interaction.description}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default InteractionCard;
