import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import DividedRows from '../../components/DividedRows';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import BodyAreaSection from '../../components/symptoms/BodyAreaSection';
import SelectedSymptomsCard from '../../components/symptoms/SelectedSymptomsCard';
import { BODY_AREAS } from '../../constants/symptoms';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';

// Keeps a row under the thumb when a pick makes the card above it taller.
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

const SymptomBrowser = ({ bandSymptoms, header }) => {
  const selection = useSymptomSelection();
  const { ageBand, isSelected, setSelected } = selection;
  // Chips of similar length fill their rows.
  const commonSymptoms = bandSymptoms
    .filter((symptom) => symptom.commonIn.includes(ageBand))
    .sort((first, second) => first.name.length - second.name.length);
  const sections = BODY_AREAS.map((area) => ({
    area,
    symptoms: bandSymptoms.filter((symptom) => symptom.bodyArea === area.id),
  })).filter(({ symptoms }) => symptoms.length > 0);

  return (
    <ScreenScrollView keyboardDismissMode="on-drag" maintainVisibleContentPosition={SCROLL_ANCHOR}>
      {header}
      <SelectedSymptomsCard
        symptoms={selection.checkedSymptoms}
        excessSymptoms={selection.excessRedFlagSymptoms}
        onRemove={(symptom) => setSelected(symptom, false)}
        onClear={selection.clearSymptoms}
      />
      {commonSymptoms.length > 0 && (
        <Card>
          <SectionHeader title="Common at this age" />
          <ChipGroup>
            {commonSymptoms.map((symptom) => (
              <Chip
                key={symptom.id}
                role="checkbox"
                label={symptom.name}
                isSelected={isSelected(symptom)}
                onPress={() => setSelected(symptom, !isSelected(symptom))}
              />
            ))}
          </ChipGroup>
        </Card>
      )}
      <Card>
        <DividedRows>
          {sections.map(({ area, symptoms }) => (
            <BodyAreaSection
              key={area.id}
              area={area}
              symptoms={symptoms}
              ageBand={ageBand}
              isSelected={isSelected}
              onChange={setSelected}
            />
          ))}
        </DividedRows>
      </Card>
    </ScreenScrollView>
  );
};

export default SymptomBrowser;
