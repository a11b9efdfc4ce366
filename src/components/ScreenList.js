import { FlatList } from 'react-native';

import { useScreenScrollProps } from '../hooks/useScreenScrollProps';

const ScreenList = ({ onRefresh, ...flatListProps }) => (
  <FlatList {...useScreenScrollProps(onRefresh)} {...flatListProps} />
);

export default ScreenList;
