import Notice from '../Notice';

const InexactMatchNotice = () => (
  <Notice
    tone="warning"
    icon="text-search"
    title="Did you mean one of these?"
    message="Different medicines can have similar names. Check the active ingredients on the label."
  />
);

export default InexactMatchNotice;
