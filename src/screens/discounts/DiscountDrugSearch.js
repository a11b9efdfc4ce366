import { useRef, useState } from 'react';

import NotInsuranceNote from '../../components/discounts/NotInsuranceNote';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import DrugSuggestions from '../drugs/DrugSuggestions';
import OpenedCouponsCard from './OpenedCouponsCard';

const DiscountDrugSearch = ({ onSelect }) => {
  const [text, setText] = useState('');
  const inputRef = useRef(null);
  return (
    <Screen
      title="Discounts"
      pinned={
        <SearchField ref={inputRef} label="Medicine name" value={text} onChangeText={setText} />
      }
    >
      <ScreenScrollView>
        <DrugSuggestions text={text} onSelect={onSelect} />
        <OpenedCouponsCard />
        {text.trim() === '' && (
          <StatePanel
            illustration="tag"
            title="Pay less for a prescription"
            message="Compare pharmacies near you, then show your coupon."
            action={{
              label: 'Find a medicine',
              icon: 'magnify',
              onPress: () => inputRef.current.focus(),
            }}
          />
        )}
        <NotInsuranceNote />
      </ScreenScrollView>
    </Screen>
  );
};

export default DiscountDrugSearch;
