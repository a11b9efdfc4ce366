import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SvgXml } from 'react-native-svg';

import { DRUG_FORM_ILLUSTRATIONS } from '../../../assets/illustrations/drugForms';
import { getDrugForm } from '../../constants/drugForms';
import { RADIUS } from '../../constants/layout';

/** Shows the editor's image, or an illustration of `form` when there is none or it fails to load. */
const DrugPicture = ({ imageUrl, form, size }) => {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const { label, tone } = getDrugForm(form);
  const frameStyle = [
    styles.frame,
    { backgroundColor: colors[`${tone}Container`], height: size, width: size },
  ];

  if (imageUrl && imageUrl !== failedUrl) {
    return (
      <Image
        accessible
        accessibilityLabel="Photo of the medicine"
        source={imageUrl}
        contentFit="contain"
        onError={() => setFailedUrl(imageUrl)}
        style={frameStyle}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={`Drawing: ${label}`} style={frameStyle}>
      <SvgXml
        xml={DRUG_FORM_ILLUSTRATIONS[form] ?? DRUG_FORM_ILLUSTRATIONS.unknown}
        width={size}
        height={size}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
});

export default DrugPicture;
