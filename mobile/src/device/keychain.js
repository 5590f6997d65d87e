import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'id.cyclistsafety.tokens';

// An automatic SOS is sent from a locked phone, so reading must need neither an unlock nor a fingerprint.
const READABLE_WHILE_LOCKED = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychain = {
  read: async () => (await getGenericPassword({ service })).password ?? null,
  write: (secret) => setGenericPassword('tokens', secret, { service, ...READABLE_WHILE_LOCKED }),
  clear: () => resetGenericPassword({ service }),
};
