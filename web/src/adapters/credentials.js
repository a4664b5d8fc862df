// Stores which account is signed in. The refresh token is in an HttpOnly cookie, which scripts cannot read.
import {openStorage} from './storage';

const storage = openStorage('credentials');

export const credentials = {
  readSession: async () => (await storage.getMany(['session'])).session,
  writeSession: ({refresh_token, ...session}) => storage.setMany({session}),
  clearSession: () => storage.clear(),
};
