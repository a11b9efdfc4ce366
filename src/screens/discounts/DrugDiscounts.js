import { useState } from 'react';

import AppButton from '../../components/AppButton';
import NotInsuranceNote from '../../components/discounts/NotInsuranceNote';
import PrescriptionPicker from '../../components/discounts/PrescriptionPicker';
import SearchedDrugCard from '../../components/discounts/SearchedDrugCard';
import LocationField from '../../components/places/LocationField';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StatePanel from '../../components/StatePanel';
import { useSearchLocation } from '../../hooks/useSearchLocation';
import OfferResults from './OfferResults';

const isSameOption = (first, second) =>
  first.strength === second?.strength && first.quantity === second?.quantity;

/** The search form for one drug, and then its results. */
const DrugDiscounts = ({ drug, options, onChangeDrug }) => {
  const { location, hasDraft, submitDraft, fieldProps } = useSearchLocation();
  const [selectedOption, setSelectedOption] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const option = options.find((candidate) => isSameOption(candidate, selectedOption)) ?? options[0];

  const submitSearch = () => {
    setIsSubmitted(true);
    submitDraft();
  };

  if (!option) {
    return (
      <Screen title="Discounts">
        <ScreenScrollView>
          <StatePanel
            illustration="tag"
            title="No offers right now"
            message={`We have no coupon for ${drug.name}. Ask the pharmacist for their lowest cash price.`}
            action={{ label: 'Try another medicine', icon: 'magnify', onPress: onChangeDrug }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  // The form stays until its typed location has been resolved.
  if (isSubmitted && location && !hasDraft) {
    return (
      <OfferResults
        drug={drug}
        option={option}
        location={location}
        onEdit={() => setIsSubmitted(false)}
      />
    );
  }

  return (
    <Screen title="Discounts" footer={<AppButton label="See prices" onPress={submitSearch} />}>
      <ScreenScrollView>
        <SearchedDrugCard
          drug={drug}
          details={drug.category}
          actionLabel="Change medicine"
          onPress={onChangeDrug}
        />
        <LocationField {...fieldProps} />
        <PrescriptionPicker
          options={options}
          selectedOption={option}
          onChange={setSelectedOption}
        />
        <NotInsuranceNote />
      </ScreenScrollView>
    </Screen>
  );
};

export default DrugDiscounts;
