import { View } from 'react-native';

import DrugPicture from './DrugPicture';

/** The decorative picture of a drug's most usual form, for a ListRow. */
const DrugThumbnail = ({ drug }) => (
  <View aria-hidden>
    <DrugPicture form={drug.forms[0]} size={44} />
  </View>
);

export default DrugThumbnail;
