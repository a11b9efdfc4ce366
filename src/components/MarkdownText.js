import { useMemo } from 'react';
import { Text } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import { FONT_FAMILY, TEXT_VARIANTS } from '../constants/typography';
import { callPhoneNumber, openUrl } from '../services/links';
import { bindUnitsToNumbers } from '../utils/text';

const parser = MarkdownIt({ html: false, typographer: true }).disable([
  'code',
  'image',
  'replacements',
]);
// A link with any other scheme stays plain text.
parser.validateLink = (url) => /^(https:\/\/|tel:)/i.test(url);

const renderHeading = (node, children, parents, styles) => (
  <Text key={node.key} role="heading" style={styles[node.type]}>
    {children}
  </Text>
);

// The capturing group makes `split` keep each phone number.
const PHONE_NUMBER_PATTERN = /(\b1-\d{3}-\d{3}-\d{4}\b)/;
const WORD_JOINER = '\u2060';

const renderText = (node, children, parents, styles, inheritedStyles) => {
  const renderPart = (part, index) =>
    PHONE_NUMBER_PATTERN.test(part) ? (
      <Text
        key={index}
        role="link"
        aria-label={part}
        style={styles.link}
        onPress={() => callPhoneNumber(part)}
      >
        {part.replaceAll('-', `-${WORD_JOINER}`)}
      </Text>
    ) : (
      bindUnitsToNumbers(part)
    );
  return (
    <Text key={node.key} style={inheritedStyles}>
      {node.content.split(PHONE_NUMBER_PATTERN).map(renderPart)}
    </Text>
  );
};

const RENDER_RULES = {
  text: renderText,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  softbreak: (node) => <Text key={node.key}> </Text>,
  link: (node, children, parents, styles) => (
    <Text
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => openUrl(node.attributes.href)}
    >
      {children}
    </Text>
  ),
};

const createStyles = (colors) => ({
  body: { ...TEXT_VARIANTS.body, color: colors.text, gap: SPACING.sm },
  heading1: { ...TEXT_VARIANTS.heading, marginTop: SPACING.sm },
  heading2: { ...TEXT_VARIANTS.cardTitle, marginTop: SPACING.sm },
  heading3: TEXT_VARIANTS.bodyStrong,
  paragraph: { marginBottom: 0, marginTop: 0 },
  strong: { fontFamily: FONT_FAMILY.extraBold, fontWeight: 'normal' },
  link: { color: colors.primary, fontFamily: FONT_FAMILY.bold },
  list_item: { marginVertical: SPACING.xs },
  bullet_list_icon: { marginLeft: 0 },
  ordered_list_icon: { marginLeft: 0 },
  blockquote: {
    backgroundColor: colors.warningContainer,
    borderLeftWidth: 0,
    borderRadius: RADIUS.control,
    marginLeft: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
  },
  code_inline: { backgroundColor: colors.neutralContainer },
  fence: { backgroundColor: colors.neutralContainer },
  hr: { backgroundColor: colors.divider },
});

/** Renders editors' Markdown without HTML or images. Only https links and phone numbers open. */
const MarkdownText = ({ children }) => {
  const { colors } = useTheme();
  const styles = useMemo(() => createStyles(colors), [colors]);
  return (
    <Markdown markdownit={parser} rules={RENDER_RULES} style={styles}>
      {children}
    </Markdown>
  );
};

export default MarkdownText;
