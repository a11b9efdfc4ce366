import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import EmergencyAlerts from '../../components/symptoms/EmergencyAlerts';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';

/** Every one of `alerts`, with links to first aid if the first action is a call to 911. */
const EmergencyInstructions = ({ alerts, onNavigate }) => {
  const { ageBand } = useSymptomSelection();
  const openFirstAid = (topic) => onNavigate('EmergencyHelp', { topic, ageBand });
  return (
    <>
      <EmergencyAlerts alerts={alerts} onOpenNearestEr={() => onNavigate('NearestEr')} />
      {alerts[0].firstAction === 'call_911' && (
        <ButtonRow>
          <AppButton
            variant="dangerOutlined"
            label="Choking steps"
            onPress={() => openFirstAid('choking')}
          />
          <AppButton
            variant="dangerOutlined"
            label="CPR steps"
            onPress={() => openFirstAid('cpr')}
          />
        </ButtonRow>
      )}
    </>
  );
};

export default EmergencyInstructions;
