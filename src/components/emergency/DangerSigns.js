import { DANGER_SIGN_GROUPS } from '../../constants/emergencyHelp';
import AdviceCard from '../AdviceCard';
import AppText from '../AppText';
import DividedRows from '../DividedRows';

const DangerSigns = () =>
  DANGER_SIGN_GROUPS.map(({ title, icon, signs }) => (
    <AdviceCard key={title} title={title} icon={icon} tone="danger">
      <DividedRows>
        {signs.map((sign) => (
          <AppText key={sign}>{sign}</AppText>
        ))}
      </DividedRows>
    </AdviceCard>
  ));

export default DangerSigns;
