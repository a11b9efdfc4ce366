import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useDiscountOptionsQuery } from '../../hooks/discounts';
import { useDrugQuery } from '../../hooks/drugs';
import DiscountDrugSearch from './DiscountDrugSearch';
import DrugDiscounts from './DrugDiscounts';
import OpenedCouponsCard from './OpenedCouponsCard';

const DiscountsScreen = ({ navigation, route }) => {
  const rxcui = route.params?.rxcui;
  const drugQuery = useDrugQuery(rxcui);
  const optionsQuery = useDiscountOptionsQuery(rxcui);

  if (!rxcui) {
    return <DiscountDrugSearch onSelect={(drug) => navigation.setParams({ rxcui: drug.rxcui })} />;
  }
  if (!drugQuery.data || !optionsQuery.data) {
    return (
      <Screen title="Discounts">
        <QueryView
          query={drugQuery.data ? optionsQuery : drugQuery}
          errorFooter={<OpenedCouponsCard />}
        />
      </Screen>
    );
  }
  return (
    <DrugDiscounts
      key={rxcui}
      drug={drugQuery.data}
      options={optionsQuery.data}
      onChangeDrug={() => navigation.setParams({ rxcui: undefined })}
    />
  );
};

export default DiscountsScreen;
