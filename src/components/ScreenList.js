import { FlatList } from 'react-native';

import { useScreenScrollProps } from '../hooks/useScreenScrollProps';

const ScreenList = ({ onRefresh, ...flatListProps }) => (
  <FlatList keyboardDismissMode="on-drag" {...useScreenScrollProps(onRefresh)} {...flatListProps} />
);

export default ScreenList;
