import { useActiveBaby } from '../../hooks/useActiveBaby';
import ExpiredSessionNotice from '../account/ExpiredSessionNotice';
import ActiveBabyCard from './ActiveBabyCard';
import NoBabyCard from './NoBabyCard';

const ActiveBabySection = () => {
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  return (
    <>
      <ExpiredSessionNotice />
      {activeBaby ? (
        <ActiveBabyCard activeBaby={activeBaby} babies={babies} onSelectBaby={setActiveBabyId} />
      ) : (
        <NoBabyCard />
      )}
    </>
  );
};

export default ActiveBabySection;
