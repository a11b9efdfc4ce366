import { useCallback, useState } from 'react';

import ArticleCard from '../../components/articles/ArticleCard';
import ArticleSkeleton from '../../components/articles/ArticleSkeleton';
import ChoiceChips from '../../components/ChoiceChips';
import PagedList from '../../components/PagedList';
import QueryView from '../../components/QueryView';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import { ARTICLE_TAG_LABELS } from '../../constants/articleTags';
import { useArticleListQuery } from '../../hooks/articles';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useScrollReset } from '../../hooks/useScrollReset';
import SavedItemsLink from '../saved/SavedItemsLink';

const TAG_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(ARTICLE_TAG_LABELS).map(([value, label]) => ({ value, label })),
];

const ArticleListScreen = ({ navigation }) => {
  const [searchText, setSearchText] = useState('');
  const [tag, setTag] = useState(null);
  const text = useDebouncedValue(searchText.trim());
  const query = useArticleListQuery({ text, tag });
  const scrollRef = useScrollReset(`${tag}:${text}`);
  const openArticle = useCallback(
    (articleId) => navigation.navigate('Article', { articleId }),
    [navigation],
  );

  const emptyPanel = (
    <StatePanel
      illustration="search"
      title="No article found"
      message={
        tag ? `Nothing matches under “${ARTICLE_TAG_LABELS[tag]}”.` : 'Try a different word.'
      }
      action={
        tag
          ? { label: 'Look in all topics', onPress: () => setTag(null) }
          : { label: 'Show all articles', onPress: () => setSearchText('') }
      }
    />
  );

  return (
    <Screen
      title="Articles"
      actions={
        <RoundButton
          icon="bookmark-multiple-outline"
          label="Saved articles"
          onPress={() => navigation.navigate('Saved', { type: 'article' })}
        />
      }
      pinned={
        <>
          <SearchField
            label="Search articles"
            placeholder="Search, like “first foods”"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChoiceChips
            isScrollable
            label="Topic"
            options={TAG_OPTIONS}
            value={tag}
            onChange={setTag}
          />
        </>
      }
    >
      <QueryView
        query={query}
        skeleton={<ArticleSkeleton />}
        errorFooter={<SavedItemsLink type="article" />}
      >
        {() => (
          <PagedList
            ref={scrollRef}
            query={query}
            renderItem={({ item, index }) => (
              <ArticleCard article={item} isFeatured={index === 0 && !text} onOpen={openArticle} />
            )}
            ListEmptyComponent={query.isPlaceholderData ? <ArticleSkeleton /> : emptyPanel}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default ArticleListScreen;
