import { mapRoutes } from './map';
import { photoRoutes } from './photos';
import { placeRoutes } from './places';
import { postRoutes } from './posts';
import { profileRoutes } from './profile';
import { serviceRoutes } from './service';
import { signInRoutes } from './signIn';

/** Every call of the API. Express tries them in order, so the busiest come first. */
export const ROUTES = [
  ...mapRoutes,
  ...postRoutes,
  ...placeRoutes,
  ...photoRoutes,
  ...profileRoutes,
  ...signInRoutes,
  ...serviceRoutes,
];
