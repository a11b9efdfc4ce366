import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import AppText from './AppText';
import Illustration from './Illustration';

/** The purpose of a form. It is short, so that the fields stay above the keyboard. */
const FormIntro = ({ illustration, message }) => (
  <View style={styles.row}>
    <Illustration name={illustration} width={88} />
    <AppText color="secondaryText" style={styles.message}>
      {message}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});

export default FormIntro;
