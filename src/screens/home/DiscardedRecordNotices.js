import Notice from '../../components/Notice';
import { useStoredValue } from '../../hooks/useStoredValue';
import {
  describeDiscardedRecord,
  DISCARDED_RECORDS,
  dismissDiscardedRecord,
} from '../../services/discardedRecords';

const DiscardedRecordNotices = () => {
  const [records] = useStoredValue(DISCARDED_RECORDS);
  return records.map((record) => (
    <Notice
      key={record.id}
      role="alert"
      tone="warning"
      icon="cloud-alert"
      {...describeDiscardedRecord(record)}
      action={{ label: 'Got it', onPress: () => dismissDiscardedRecord(record.id) }}
    />
  ));
};

export default DiscardedRecordNotices;
