import type { Post } from '@askyonder/core';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { wordError } from '../../i18n/wordError';
import type { ApiError } from '../../lib/apiError';
import { SPACE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Spinner } from '../common/Spinner';
import { PlaceLink } from '../places/PlaceLink';
import { PostRow } from '../posts/PostRow';
import { FloatingCard } from './FloatingCard';

interface Props {
  posts: Post[];
  isLoading: boolean;
  error: ApiError | null;
  onClose(): void;
}

/** What is behind a pin: one post, or a list when the place has several. */
export function PreviewCard({ posts, isLoading, error, onClose }: Props) {
  const { t } = useTranslation();
  const [first] = posts;
  return (
    <FloatingCard
      testID="map-preview-card"
      onClose={onClose}
      heading={first && <PlaceLink place={first.place} />}
    >
      <FlatList
        data={posts}
        keyExtractor={post => post.id}
        renderItem={({ item }) => <PostRow post={item} look="preview" />}
        ListEmptyComponent={
          isLoading ? (
            <Spinner />
          ) : (
            <View style={styles.message}>
              <AppText variant="secondary">
                {error ? wordError(error, t) : t('detail.gone')}
              </AppText>
            </View>
          )
        }
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACE.m, paddingTop: 0 } });
