import type {Authenticator} from '@services/Authenticator';

import {getUrlParameter} from '../urlParameters';

/** Succeeds, unless `?authentication=rejected` or `?authentication=unavailable`. */
export function createBrowserAuthenticator(): Authenticator {
  return {
    async authenticate() {
      const result = getUrlParameter('authentication');
      return result === 'rejected' || result === 'unavailable' ? result : 'success';
    },
    setAppSwitcherProtection: async () => {},
  };
}
