import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import DrugPicture from '../drugs/DrugPicture';

const Photo = ({ uri }) => {
  const source = usePhotoSource(uri);
  if (!source) return null;
  return (
    <Image
      accessibilityLabel="Photo of the medicine"
      source={source}
      // The only copy on disk is that of synchronizePhotos, which deletes it with its medication.
      cachePolicy="memory"
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
};

/** Decorative. The caregiver's photo covers an illustration of the form once it has loaded. */
const MedicationPicture = ({ medication: { form, pillPhotoUri }, size = 44 }) => {
  // Remounting selects the downloaded file offline, and retries a failed request online.
  const photoKey = String(useIsOnline());
  return (
    <View aria-hidden style={[styles.frame, { height: size, width: size }]}>
      <DrugPicture form={form} size={size} />
      {pillPhotoUri ? <Photo key={photoKey} uri={pillPhotoUri} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
});

export default MedicationPicture;
