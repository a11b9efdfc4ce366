import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import EmergencyRoomCard from '../../components/places/EmergencyRoomCard';
import QueryView from '../../components/QueryView';
import ScreenScrollView from '../../components/ScreenScrollView';
import StatePanel from '../../components/StatePanel';
import { useEmergencyRoomsQuery } from '../../hooks/places';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { formatOrigin } from '../../utils/searchLocation';
import SavedItemsLink from '../saved/SavedItemsLink';

const EmergencyRoomResults = ({ location }) => {
  const query = useEmergencyRoomsQuery(location);
  const openPlace = useOpenPlace();
  const [unitSystem] = useUnitSystem();
  const cardProps = { unitSystem, onOpen: openPlace };

  return (
    <QueryView query={query} errorFooter={<SavedItemsLink type="hospital" />}>
      {([nearestHospital, ...otherHospitals]) => (
        <ScreenScrollView onRefresh={query.refetch}>
          <Notice
            tone="danger"
            icon="alert"
            title="Call 911 if your baby is struggling to breathe or won’t wake up"
          />
          {nearestHospital ? (
            <>
              <EmergencyRoomCard isNearest hospital={nearestHospital} {...cardProps} />
              <AppText variant="secondary" align="center">
                {`That’s the nearest to ${formatOrigin(location)} in our list. Maps may show a closer ER.`}
              </AppText>
            </>
          ) : (
            <StatePanel
              illustration="search"
              title="No ER in our list"
              message="There may still be one nearby. Find it in Maps, or call 911."
            />
          )}
          {otherHospitals.map((hospital) => (
            <EmergencyRoomCard key={hospital.placeId} hospital={hospital} {...cardProps} />
          ))}
        </ScreenScrollView>
      )}
    </QueryView>
  );
};

export default EmergencyRoomResults;
