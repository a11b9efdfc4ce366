import Notice from '../Notice';

const NOTICE_PROPS_BY_LEVEL = {
  serious: { tone: 'danger', icon: 'alert-octagon', role: 'alert' },
  caution: { tone: 'warning', icon: 'alert' },
  unchecked: { tone: 'warning', icon: 'help-circle' },
  note: { tone: 'primary', icon: 'information' },
};

const FindingNotices = ({ findings }) =>
  findings.map(({ level, title, message }) => (
    <Notice
      accessible
      key={title}
      title={title}
      message={message}
      {...NOTICE_PROPS_BY_LEVEL[level]}
    />
  ));

export default FindingNotices;
