import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import Card from '../Card';
import Notice from '../Notice';

// `clear` is neutral, because finding nothing in the data does not show that a medicine is safe.
const NOTICE_PROPS_BY_LEVEL = {
  serious: { tone: 'danger', icon: 'alert-octagon', role: 'alert' },
  caution: { tone: 'warning', icon: 'alert' },
  unchecked: { tone: 'warning', icon: 'help-circle' },
  note: { tone: 'primary', icon: 'information' },
  clear: { tone: 'neutral', icon: 'text-search' },
};

const FindingsCard = ({ findings, children }) => {
  if (findings.length === 0) return null;
  return (
    <Card style={styles.card}>
      {findings.map(({ level, title, message }) => (
        <Notice
          accessible
          key={title}
          title={title}
          message={message}
          {...NOTICE_PROPS_BY_LEVEL[level]}
        />
      ))}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm },
});

export default FindingsCard;
