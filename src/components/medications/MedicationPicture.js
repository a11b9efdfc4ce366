import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useAuthorizedImageSource } from '../../hooks/useAuthorizedImageSource';
import { useIsOnline } from '../../hooks/useIsOnline';
import DrugPicture from '../drugs/DrugPicture';

// The URI changes whenever the photo does, so a copy in the disk cache is never out of date.
const CachedPhoto = ({ uri }) => {
  const source = useAuthorizedImageSource(uri);
  const isOnline = useIsOnline();
  if (!source) return null;
  return (
    <Image
      // Remounting on reconnection retries a download that failed.
      key={String(isOnline)}
      accessibilityLabel="Photo of the medicine"
      source={source}
      cachePolicy="memory-disk"
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
};

/** Decorative. The caregiver's photo covers an illustration of the form once it has loaded. */
const MedicationPicture = ({ medication: { form, pillPhotoUri }, size = 44 }) => (
  <View aria-hidden style={[styles.frame, { height: size, width: size }]}>
    <DrugPicture form={form} size={size} />
    {pillPhotoUri ? <CachedPhoto uri={pillPhotoUri} /> : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
});

export default MedicationPicture;
