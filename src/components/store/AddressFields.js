import { Platform } from 'react-native';

import { useNextField } from '../../hooks/useNextField';
import FieldGrid from '../FieldGrid';
import FormTextField from '../FormTextField';

const MAX_FIELD_LENGTH = 100;

/**
 * The `shipTo` fields of a useApiForm `form`. The `postal-address-*` autofill hints exist only on
 * Android, and iOS reads `textContentType`.
 */
const AddressFields = ({ form }) => {
  const [line1Ref, nameProps] = useNextField();
  const [line2Ref, line1Props] = useNextField();
  const [cityRef, line2Props] = useNextField();
  const [stateRef, cityProps] = useNextField();
  const [zipRef, stateProps] = useNextField();
  const sharedProps = {
    form,
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: MAX_FIELD_LENGTH,
  };

  return (
    <>
      <FormTextField
        {...sharedProps}
        {...nameProps}
        name="shipTo.name"
        label="Full name"
        autoComplete="name"
        textContentType="name"
      />
      <FormTextField
        {...sharedProps}
        {...line1Props}
        ref={line1Ref}
        name="shipTo.line1"
        label="Street address"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <FormTextField
        {...sharedProps}
        {...line2Props}
        ref={line2Ref}
        name="shipTo.line2"
        label="Apartment or suite (optional)"
        autoComplete={Platform.select({ android: 'postal-address-extended' })}
        textContentType="streetAddressLine2"
      />
      <FormTextField
        {...sharedProps}
        {...cityProps}
        ref={cityRef}
        name="shipTo.city"
        label="City"
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
      />
      <FieldGrid minColumnWidth={128}>
        <FormTextField
          {...sharedProps}
          {...stateProps}
          ref={stateRef}
          name="shipTo.state"
          label="State"
          autoCapitalize="characters"
          autoComplete={Platform.select({ android: 'postal-address-region' })}
          textContentType="addressState"
        />
        <FormTextField
          {...sharedProps}
          ref={zipRef}
          name="shipTo.zip"
          label="Zip code"
          autoComplete="postal-code"
          textContentType="postalCode"
          inputMode="numeric"
          enterKeyHint="done"
        />
      </FieldGrid>
    </>
  );
};

export default AddressFields;
