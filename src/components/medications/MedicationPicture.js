import { getDrugForm } from '../../constants/drugForms';
import IconTile from '../IconTile';

const MedicationPicture = ({ medication, size }) => {
  const { icon, tone } = getDrugForm(medication.form);
  return <IconTile icon={icon} tone={tone} size={size} />;
};

export default MedicationPicture;
