import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import DividedRows from '../../components/DividedRows';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import BodyAreaSection from '../../components/symptoms/BodyAreaSection';
import SelectedSymptomsCard from '../../components/symptoms/SelectedSymptomsCard';
import SymptomChip from '../../components/symptoms/SymptomChip';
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
        excessSymptoms={selection.excessSymptoms}
        onRemove={(symptom) => setSelected(symptom, false)}
        onClear={selection.clearSymptoms}
      />
      {commonSymptoms.length > 0 && (
        <Card>
          <SectionHeader title="Common at this age" />
          <ChipGroup>
            {commonSymptoms.map((symptom) => (
              <SymptomChip
                key={symptom.id}
                symptom={symptom}
                isSelected={isSelected(symptom)}
                onChange={setSelected}
              />
            ))}
          </ChipGroup>
        </Card>
      )}
      <Card>
        <SectionHeader title="By body area" />
        <DividedRows>
          {sections.map(({ area, symptoms }) => (
            <BodyAreaSection
              key={area.id}
              area={area}
              symptoms={symptoms}
              ageBand={ageBand}
              selectedIds={symptoms.filter(isSelected).map(({ id }) => id)}
              onChange={setSelected}
            />
          ))}
        </DividedRows>
      </Card>
    </ScreenScrollView>
  );
};

export default SymptomBrowser;
