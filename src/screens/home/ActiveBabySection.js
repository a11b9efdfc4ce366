import { useActiveBaby } from '../../hooks/useActiveBaby';
import ExpiredSessionNotice from '../account/ExpiredSessionNotice';
import ActiveBabyCard from './ActiveBabyCard';
import DiscardedRecordNotices from './DiscardedRecordNotices';
import NoBabyCard from './NoBabyCard';

const ActiveBabySection = () => {
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  return (
    <>
      <ExpiredSessionNotice />
      <DiscardedRecordNotices />
      {activeBaby ? (
        <ActiveBabyCard activeBaby={activeBaby} babies={babies} onSelectBaby={setActiveBabyId} />
      ) : (
        <NoBabyCard />
      )}
    </>
  );
};

export default ActiveBabySection;
