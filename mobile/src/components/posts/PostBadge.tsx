import { isRunning, statusAt, type Post } from '@askyonder/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../common/Badge';
import { Check, EyeOff, Radio } from '../common/icons';

/** The one thing most worth knowing about where a post stands. */
export function PostBadge({ post }: { post: Post }) {
  const { t } = useTranslation();
  const now = useNow();
  const status = statusAt(post, now);
  const review = post.moderation?.state;
  if (review && review !== 'restored')
    return <Badge tone="danger" icon={EyeOff} label={t(`moderation.${review}`)} />;
  if (status === 'expired') return <Badge tone="muted" label={t('status.ended')} />;
  if (post.reported_gone) return <Badge tone="muted" label={t('status.gone')} />;
  if (status === 'resolved') return <Badge tone="soft" icon={Check} label={t('status.resolved')} />;
  if (isRunning(post, now)) return <Badge tone="event" label={t('status.now')} />;
  return post.live_only ? <Badge tone="soft" icon={Radio} label={t('status.liveOnly')} /> : null;
}
