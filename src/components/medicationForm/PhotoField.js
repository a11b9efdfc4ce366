import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { openAppSettings } from '../../services/links';
import AppButton from '../AppButton';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import FieldFrame from '../FieldFrame';
import MediaRow from '../MediaRow';
import MedicationPicture from '../medications/MedicationPicture';
import Notice from '../Notice';
import RoundButton from '../RoundButton';

const PhotoField = ({ photo, drugForm, onChange }) => {
  const { photos, crashReporter } = useServices();
  // A status of the photo service, or `failed`.
  const [status, setStatus] = useState(null);

  const pickPhoto = async (openPicker) => {
    try {
      const result = await openPicker();
      setStatus(result.status);
      if (result.status === 'picked') onChange(result.photo);
    } catch (error) {
      crashReporter.reportError(error);
      setStatus('failed');
    }
  };

  return (
    <FieldFrame
      label="Photo"
      error={status === 'failed' && 'We couldn’t get that photo. Try again, or pick another.'}
      style={styles.frame}
    >
      <MediaRow
        leading={
          <MedicationPicture medication={{ form: drugForm, pillPhotoUri: photo?.uri }} size={72} />
        }
        isLeadingEssential={Boolean(photo)}
        trailing={
          photo && (
            <RoundButton
              icon="trash-can-outline"
              label="Remove photo"
              color="danger"
              background="dangerContainer"
              onPress={() => onChange(null)}
            />
          )
        }
      >
        <AppText variant="secondary">
          {photo
            ? 'Shown with each dose.'
            : 'A photo of the bottle or pill helps everyone pick the right one.'}
        </AppText>
      </MediaRow>
      <ButtonRow>
        <AppButton
          variant="tonal"
          icon="camera"
          label="Camera"
          onPress={() => pickPhoto(photos.takePhoto)}
        />
        <AppButton
          variant="tonal"
          icon="image-multiple"
          label="Library"
          onPress={() => pickPhoto(photos.choosePhoto)}
        />
      </ButtonRow>
      {status === 'denied' && (
        <Notice
          role="alert"
          tone="warning"
          icon="camera-off"
          title="The camera is off for Tendling"
          message="Allow it in Settings to take a photo, or pick one from your library."
          action={{ label: 'Open settings', onPress: openAppSettings }}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm },
});

export default PhotoField;
