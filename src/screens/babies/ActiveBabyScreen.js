import BabySwitcher from '../../components/babies/BabySwitcher';
import Screen from '../../components/Screen';
import { useActiveBaby } from '../../hooks/useActiveBaby';

/** A Screen that names the only baby above its title, or pins a switcher for several. */
const ActiveBabyScreen = (screenProps) => {
  const { activeBaby, babies, setActiveBabyId } = useActiveBaby();
  return (
    <Screen
      overline={babies.length === 1 && `For ${activeBaby.nickname}`}
      pinned={
        babies.length > 1 && (
          <BabySwitcher babies={babies} activeBabyId={activeBaby.id} onSelect={setActiveBabyId} />
        )
      }
      {...screenProps}
    />
  );
};

export default ActiveBabyScreen;
