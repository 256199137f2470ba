import type { SharedTranslations } from './locales';
import type { Answer } from './schemas/answers';
import type { Notification } from './schemas/notifications';
import type { Post } from './schemas/posts';

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type SharedKey = KeysOf<SharedTranslations>;
export type Translate = (key: SharedKey, values?: Record<string, string | number>) => string;

/** The line that stands for a post in a list, a notification or a link preview. */
export function postHeadline(post: Pick<Post, 'title' | 'body' | 'quick_question'>, t: Translate) {
  return post.quick_question
    ? t(`quickQuestion.${post.quick_question}`)
    : (post.title ?? post.body);
}

export function answerHeadline(
  { quick_answer, body }: Pick<Answer, 'quick_answer' | 'body'>,
  t: Translate,
) {
  return [quick_answer && t(`quickAnswer.${quick_answer}`), body].filter(Boolean).join(' · ');
}

function notificationTitle(notification: Notification, t: Translate) {
  const place = notification.place_name ?? '';
  switch (notification.kind) {
    case 'followed':
      return t(`notification.followed.${notification.post?.kind ?? 'question'}`, { place });
    case 'nearby_event':
      return t('notification.nearbyEvent', { place });
    case 'arrival':
      return notification.other_places > 0
        ? t('notification.arrivalSeveral', { place, count: notification.other_places })
        : t('notification.arrival', { place });
    case 'answer':
      return t(notification.answer?.is_live ? 'notification.liveAnswer' : 'notification.answer', {
        place,
      });
    case 'tip':
      return t('notification.tip', { place });
    case 'level':
      return t('notification.level', { level: t(`level.${notification.level ?? 'newcomer'}`) });
  }
}

function notificationBody({ answer, post }: Notification, t: Translate) {
  if (answer) return answerHeadline(answer, t);
  return post ? postHeadline(post, t) : t('notification.levelBody');
}

export const wordNotification = (notification: Notification, t: Translate) => ({
  title: notificationTitle(notification, t),
  body: notificationBody(notification, t),
});
