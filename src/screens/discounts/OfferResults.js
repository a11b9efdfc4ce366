import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import NotInsuranceNote from '../../components/discounts/NotInsuranceNote';
import OfferCard from '../../components/discounts/OfferCard';
import SearchedDrugCard from '../../components/discounts/SearchedDrugCard';
import PagedList from '../../components/PagedList';
import WidenSearchButton from '../../components/places/WidenSearchButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import StatePanel from '../../components/StatePanel';
import { DEFAULT_RADIUS_KM } from '../../constants/places';
import { useDiscountsQuery } from '../../hooks/discounts';
import { storeCoupon } from '../../hooks/useOpenedCoupons';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { formatWholeDistance } from '../../utils/distance';
import { formatDrugName } from '../../utils/drugNames';
import { formatPrescription } from '../../utils/prescriptionFormat';
import { formatOrigin } from '../../utils/searchLocation';
import OpenedCouponsCard from './OpenedCouponsCard';

const OfferResults = ({ drug, option, location, onEdit }) => {
  const navigation = useNavigation();
  const [unitSystem] = useUnitSystem();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const query = useDiscountsQuery({
    rxcui: drug.rxcui,
    strength: option.strength,
    quantity: option.quantity,
    lat: location.lat,
    lng: location.lng,
    radiusKm,
  });

  const openCoupon = useCallback(
    (offer) => {
      storeCoupon({ ...offer, drugName: formatDrugName(drug.name) });
      navigation.navigate('Coupon', { offerId: offer.id });
    },
    [drug.name, navigation],
  );

  return (
    <Screen
      title="Discounts"
      pinned={
        <SearchedDrugCard
          drug={drug}
          details={`${formatPrescription(option)}\nNear ${formatOrigin(location)}`}
          actionLabel="Edit search"
          onPress={onEdit}
        />
      }
    >
      <QueryView query={query} errorFooter={<OpenedCouponsCard />}>
        {({ pages }) => (
          <PagedList
            query={query}
            renderItem={({ item, index }) => (
              <OfferCard
                offer={item}
                unitSystem={unitSystem}
                isCheapest={index === 0}
                onOpen={openCoupon}
              />
            )}
            ListEmptyComponent={
              <StatePanel
                illustration="search"
                title="No offers nearby"
                message={`No pharmacy within ${formatWholeDistance(radiusKm, unitSystem)} has a coupon for this prescription.`}
              >
                <WidenSearchButton
                  radiusKm={pages[0].widerRadiusKm}
                  unitSystem={unitSystem}
                  onWiden={setRadiusKm}
                />
              </StatePanel>
            }
            {...(!query.hasNextPage && { ListFooterComponent: NotInsuranceNote })}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default OfferResults;
