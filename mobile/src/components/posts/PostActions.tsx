import type { PostDetail } from '@askyonder/core';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { useIsMine } from '../account/useIsMine';
import { CalendarPlus } from '../common/icons';
import { PillButton } from '../common/PillButton';
import { QuestionActions } from './QuestionActions';
import { StillTherePanel } from './StillTherePanel';
import { useShareUrl } from './useShareUrl';

/** What can be done with a post of each kind while it lasts. */
export function PostActions({ post }: { post: PostDetail }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const mine = useIsMine(post);
  const shareUrl = useShareUrl(post.id);
  if (post.kind === 'question') return <QuestionActions post={post} mine={mine} />;
  if (post.kind === 'psa') return <StillTherePanel post={post} mine={mine} />;
  return (
    <PillButton
      compact
      look="outline"
      icon={CalendarPlus}
      label={t('sharePage.addToCalendar')}
      onPress={() => system.openUrl(`${shareUrl}/event.ics`)}
      style={layout.alignStart}
      testID="detail-calendar-button"
    />
  );
}
