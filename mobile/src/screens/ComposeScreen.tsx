import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { DraftKeeper } from '../components/composer/DraftKeeper';
import { PlaceField } from '../components/composer/PlaceField';
import { PostForm } from '../components/composer/PostForm';
import type { ScreenProps } from '../navigation/routes';
import { askForNotificationsOnce } from '../notifications/permission';
import type { DraftPost } from '../offline/draftTypes';
import { usePostDraft } from '../offline/useDraft';
import { useAppDispatch } from '../store/hooks';

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>) {
  const { kind, picked, quickQuestion, queuedId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editor = usePostDraft(kind, queuedId);
  const initial = {
    ...editor.initial,
    ...picked,
    quick_question: quickQuestion ?? editor.initial.quick_question,
  };

  async function post(draft: DraftPost) {
    const outcome = await editor.submit(draft);
    if (outcome.status === 'refused') throw outcome.error;
    if (!navigation.isFocused()) return;
    if (queuedId) navigation.goBack();
    else
      navigation.replace('PostDetail', {
        postId: outcome.status === 'sent' ? outcome.id : draft.id,
      });
    void dispatch(askForNotificationsOnce());
  }

  return (
    <ScreenFrame name="compose" kind="modal" title={t(`composer.new.${kind}`)}>
      <PostForm key={initial.id} initial={initial} posted={false} onSubmit={post}>
        <DraftKeeper editor={editor} queued={queuedId !== undefined} />
        <PlaceField picked={picked} />
      </PostForm>
    </ScreenFrame>
  );
}
