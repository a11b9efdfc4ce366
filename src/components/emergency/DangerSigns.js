import { DANGER_SIGN_GROUPS } from '../../constants/emergencyHelp';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';

const DangerSigns = () =>
  DANGER_SIGN_GROUPS.map(({ title, icon, tone, signs }) => (
    <Card key={title}>
      <ListRow icon={icon} tone={tone} title={title} subtitle="For any one of these" />
      <DividedRows>
        {signs.map((sign) => (
          <AppText key={sign}>{sign}</AppText>
        ))}
      </DividedRows>
    </Card>
  ));

export default DangerSigns;
