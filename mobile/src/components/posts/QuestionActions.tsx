import type { PostDetail } from '@askyonder/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useResolvePostMutation, useSetMeTooMutation } from '../../lib/posts';
import { askForNotificationsOnce } from '../../notifications/permission';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { Check, CircleCheck, Hand } from '../common/icons';
import { PillButton } from '../common/PillButton';

/** The asker can mark a question resolved; anyone else can ask for its answers too. */
export function QuestionActions({ post, mine }: { post: PostDetail; mine: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [resolvePost] = useResolvePostMutation();
  const [setMeToo] = useSetMeTooMutation();
  const resolve = useAction(() => resolvePost(post.id).unwrap());
  const toggleMeToo = useAction(async () => {
    await setMeToo({ postId: post.id, meToo: !post.me_too }).unwrap();
    if (!post.me_too) await dispatch(askForNotificationsOnce());
  });
  const resolvable = mine && post.status === 'active';

  if (mine && !resolvable && post.me_too_count === 0) return null;
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {resolvable && (
          <PillButton
            compact
            look="outline"
            icon={CircleCheck}
            label={t('detail.resolve')}
            busy={resolve.busy}
            onPress={resolve.run}
            testID="detail-resolve-button"
          />
        )}
        {!mine && (
          <PillButton
            compact
            role="checkbox"
            aria-checked={post.me_too}
            look={post.me_too ? 'primary' : 'outline'}
            icon={post.me_too ? Check : Hand}
            label={t('detail.meToo')}
            onPress={toggleMeToo.run}
            testID="detail-metoo-button"
          />
        )}
        {post.me_too_count > 0 && (
          <AppText variant="meta" style={layout.shrink}>
            {t('detail.meTooCount', { count: post.me_too_count })}
          </AppText>
        )}
      </View>
      {post.me_too && <AppText variant="meta">{t('detail.meTooHint')}</AppText>}
      <ErrorText message={resolve.error ?? toggleMeToo.error} />
    </View>
  );
}
