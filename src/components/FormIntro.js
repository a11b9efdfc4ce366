import AppText from './AppText';
import Illustration from './Illustration';
import MediaRow from './MediaRow';

/** The purpose of a form. It is short, so that the fields stay above the keyboard. */
const FormIntro = ({ illustration, message }) => (
  <MediaRow leading={<Illustration name={illustration} width={88} />}>
    <AppText color="secondaryText">{message}</AppText>
  </MediaRow>
);

export default FormIntro;
