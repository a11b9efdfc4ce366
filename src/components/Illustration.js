import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SvgXml } from 'react-native-svg';

import { STATE_ILLUSTRATIONS } from '../../assets/illustrations/states';

/** `name` is a key of STATE_ILLUSTRATIONS. */
const Illustration = ({ name, width = 176 }) => {
  const { colors } = useTheme();
  const { tone, xml } = STATE_ILLUSTRATIONS[name];
  return (
    <View aria-hidden>
      <SvgXml xml={xml} color={colors[`${tone}Container`]} width={width} height={width * 0.75} />
    </View>
  );
};

export default Illustration;
