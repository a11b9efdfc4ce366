import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ArticleCover from '../../components/articles/ArticleCover';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RoundButton from '../../components/RoundButton';
import { SPACING } from '../../constants/layout';
import { SAVED_TYPES } from '../../constants/savedTypes';
import { useSavedPageQuery } from '../../hooks/savedItems';
import { formatSavedTitle } from '../../utils/savedItems';

const SavedItemRow = ({ item, isSwiped, onRemove }) => {
  const navigation = useNavigation();
  const { data: page } = useSavedPageQuery(item);
  const { icon, tone, getRoute, getSubtitle } = SAVED_TYPES[item.type];
  const title = formatSavedTitle(item);
  const subtitle = page ? getSubtitle(page) : 'Not downloaded yet';

  const openPage = () => {
    if (!isSwiped) navigation.navigate(...getRoute(item.refId));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {item.isAvailable ? (
          <ListRow
            icon={icon}
            tone={tone}
            leading={page?.cover && <ArticleCover name={page.cover} size={56} />}
            title={title}
            trailing={null}
            onPress={openPage}
          >
            {subtitle ? (
              <AppText variant="secondary" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </ListRow>
        ) : (
          <ListRow
            icon="file-remove-outline"
            tone="neutral"
            title={title}
            subtitle="No longer available. Our editors removed this page."
          />
        )}
      </View>
      <RoundButton
        icon="bookmark"
        color="accent"
        label={`Remove ${title} from Saved`}
        onPress={() => onRemove(item)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 0,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1 },
});

export default memo(SavedItemRow);
