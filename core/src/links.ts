export const APP_LINK_PREFIX = 'askyonder://';

export const postLink = (postId: string) => `${APP_LINK_PREFIX}post/${postId}`;

export const notificationLink = ({ post_id }: { post_id: string | null }) =>
  post_id ? postLink(post_id) : `${APP_LINK_PREFIX}profile`;
