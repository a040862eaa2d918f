import type { Auth } from './auth/createAuth';
import type { Dependencies } from './dependencies';

/** What routes work with: the server's dependencies, and the sign-in library built on them. */
export interface Services extends Dependencies {
  auth: Auth;
}
