import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SvgXml } from 'react-native-svg';

import { ARTICLE_COVERS } from '../../../assets/illustrations/covers';
import { RADIUS } from '../../constants/layout';

/** A full-width banner, or with `size`, the square at its center. */
const ArticleCover = ({ name, size }) => {
  const { colors } = useTheme();
  // The server can name a cover that is newer than this version of the app.
  const { tone, xml } = ARTICLE_COVERS[name] ?? ARTICLE_COVERS.book;
  const sizeStyle = size ? { height: size, width: size } : styles.banner;
  return (
    <View
      aria-hidden
      style={[styles.frame, sizeStyle, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
  banner: { aspectRatio: 2, width: '100%' },
});

export default ArticleCover;
