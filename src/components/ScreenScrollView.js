import { ScrollView } from 'react-native';

import { useScreenScrollProps } from '../hooks/useScreenScrollProps';

const ScreenScrollView = ({ onRefresh, ...scrollViewProps }) => (
  <ScrollView {...useScreenScrollProps(onRefresh)} {...scrollViewProps} />
);

export default ScreenScrollView;
