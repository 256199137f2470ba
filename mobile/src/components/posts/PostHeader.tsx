import { postHeadline, type PostDetail } from '@askyonder/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Clock } from '../common/icons';
import { PlaceMap } from '../map/PlaceMap';
import { PhotoGrid } from '../photos/PhotoGrid';
import { FollowRow } from '../places/FollowRow';
import { PlaceLink } from '../places/PlaceLink';
import { ModerationNotice } from '../trust/ModerationNotice';
import { Byline } from './Byline';
import { KindTile } from './KindTile';
import { PostBadge } from './PostBadge';
import { detailsOf, kindName } from './postWording';

const LONG_HEADLINE = 120;

export function PostHeader({ post }: { post: PostDetail }) {
  const { t } = useTranslation();
  const when = useFormat().eventSpan(post);
  const headline = postHeadline(post, t);
  const details = detailsOf(post);
  return (
    <>
      <ModerationNotice moderation={post.moderation} />
      <View style={layout.stack}>
        <FollowRow placeId={post.place_id} following={post.following}>
          <PlaceLink place={post.place} />
        </FollowRow>
        {post.place.polygon && <PlaceMap place={post.place} />}
      </View>
      <View style={layout.stack}>
        <View style={layout.wrap}>
          <KindTile kind={post.kind} category={post.psa_category} size={28} />
          <AppText variant="label" color={`${post.kind}Text`}>
            {kindName(post, t)}
          </AppText>
          <PostBadge post={post} />
        </View>
        <AppText
          role="heading"
          selectable
          variant={headline.length > LONG_HEADLINE ? 'strong' : 'headline'}
          testID="detail-headline-text"
        >
          {headline}
        </AppText>
        {when !== null && (
          <View style={layout.row}>
            <Icon shape={Clock} color="eventText" size={18} />
            <AppText variant="label" style={layout.fill} testID="detail-when-text">
              {when}
            </AppText>
          </View>
        )}
        {details !== '' && (
          <AppText selectable testID="detail-body-text">
            {details}
          </AppText>
        )}
      </View>
      <PhotoGrid photos={post.photos} />
      <Byline item={post} />
    </>
  );
}
