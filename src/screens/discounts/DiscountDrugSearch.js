import { useState } from 'react';

import NotInsuranceNote from '../../components/discounts/NotInsuranceNote';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import DrugSuggestions from '../drugs/DrugSuggestions';
import OpenedCouponsCard from './OpenedCouponsCard';

const DiscountDrugSearch = ({ onSelect }) => {
  const [text, setText] = useState('');
  return (
    <Screen
      title="Discounts"
      pinned={<SearchField label="Medicine name" value={text} onChangeText={setText} />}
    >
      <ScreenScrollView>
        <DrugSuggestions text={text} onSelect={onSelect} />
        <OpenedCouponsCard />
        {text.trim() === '' && (
          <StatePanel
            illustration="tag"
            title="Pay less for a prescription"
            message="Type the medicine’s name to compare prices at pharmacies near you."
          />
        )}
        <NotInsuranceNote />
      </ScreenScrollView>
    </Screen>
  );
};

export default DiscountDrugSearch;
