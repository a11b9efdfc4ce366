import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { TextInput } from 'react-native-paper';

import AppButton from '../../src/components/AppButton';
import BottomSheet from '../../src/components/BottomSheet';
import FieldFrame from '../../src/components/FieldFrame';
import { parseClockTime } from '../../src/utils/dateFormat';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the date or the time as text, in the field labelled "Picker value". */
const FakeDateTimePicker = ({ title, mode, value, onConfirm, onDismiss }) => {
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const date = mode === 'date' ? parseISO(text) : parseClockTime(text);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <FieldFrame label={PATTERNS[mode].toUpperCase()}>
        <TextInput mode="outlined" aria-label="Picker value" value={text} onChangeText={setText} />
      </FieldFrame>
      <AppButton label="Done" isDisabled={!isValid(date)} onPress={() => onConfirm(date)} />
    </BottomSheet>
  );
};

export default FakeDateTimePicker;
