// Android selects a custom font's weight by family name, not by fontWeight.
export const FONT_FAMILY = {
  medium: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
};

export const FONT_FILES = {
  [FONT_FAMILY.medium]: require('../../assets/fonts/Nunito-Medium.ttf'),
  [FONT_FAMILY.bold]: require('../../assets/fonts/Nunito-Bold.ttf'),
  [FONT_FAMILY.extraBold]: require('../../assets/fonts/Nunito-ExtraBold.ttf'),
};

// An area that does not scroll must leave room for the content.
export const FIXED_AREA_MAX_FONT_SCALE = 1.3;

// As in the phone's own type scale, text that is already large grows less than body text.
export const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title: 1.5, heading: 1.6 };

const createVariant = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: 'normal',
  letterSpacing: 0,
});

export const TEXT_VARIANTS = {
  display: createVariant(FONT_FAMILY.extraBold, 34, 42),
  title: createVariant(FONT_FAMILY.extraBold, 26, 32),
  heading: createVariant(FONT_FAMILY.extraBold, 20, 26),
  cardTitle: createVariant(FONT_FAMILY.extraBold, 17, 22),
  body: createVariant(FONT_FAMILY.medium, 16, 22),
  bodyStrong: createVariant(FONT_FAMILY.bold, 16, 22),
  secondary: createVariant(FONT_FAMILY.medium, 14, 19),
  label: createVariant(FONT_FAMILY.bold, 14, 19),
  caption: createVariant(FONT_FAMILY.extraBold, 13, 17),
};
