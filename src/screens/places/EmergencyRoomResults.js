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

  return (
    <QueryView query={query} errorFooter={<SavedItemsLink type="hospital" />}>
      {(hospitals) => (
        <ScreenScrollView onRefresh={query.refetch}>
          {hospitals.length === 0 ? (
            <StatePanel
              illustration="search"
              title="No emergency room in our list"
              message="There may still be one nearby. Find it in Maps, or call 911."
            />
          ) : (
            <Notice
              tone="danger"
              icon="alert"
              title="Call 911 if your baby is struggling to breathe or won’t wake up"
              message={`These are the nearest to ${formatOrigin(location)} in our list. Maps may show a closer ER.`}
            />
          )}
          {hospitals.map((hospital, index) => (
            <EmergencyRoomCard
              key={hospital.placeId}
              hospital={hospital}
              unitSystem={unitSystem}
              isNearest={index === 0}
              onOpen={openPlace}
            />
          ))}
        </ScreenScrollView>
      )}
    </QueryView>
  );
};

export default EmergencyRoomResults;
