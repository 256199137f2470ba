import type { ApiClient } from './client';
import { boxAround } from './person';

/** The names of the reads in which a post reaches someone. */
export async function whereShown(viewer: ApiClient, post) {
  const bbox = boxAround(post.place);
  const reads = {
    detail: `/posts/${post.id}`,
    preview: `/posts?ids=${post.id}`,
    map: `/map?bbox=${bbox}&zoom=15`,
    mapList: `/map/posts?bbox=${bbox}`,
    events: `/events?bbox=${bbox}`,
    placePage: `/places/${post.place_id}`,
    placePosts: `/places/${post.place_id}/posts`,
    activity: '/me/activity',
    profile: '/me/posts',
  };
  const shown: string[] = [];
  for (const [name, path] of Object.entries(reads)) {
    if ((await viewer.get(path)).bytes.includes(post.id)) shown.push(name);
  }
  return shown;
}
