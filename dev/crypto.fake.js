import {Buffer} from 'buffer';
import {md5} from '@noble/hashes/legacy';
import {sha256} from '@noble/hashes/sha2';

const ALGORITHMS = {md5, sha256};

/** Returns a stand-in for react-native-quick-crypto's synchronous hashing. */
export function createCrypto() {
  return {
    createHash(algorithm) {
      const state = ALGORITHMS[algorithm].create();
      const hash = {
        update(data) {
          state.update(typeof data === 'string' ? data : Uint8Array.from(data));
          return hash;
        },
        digest: encoding => Buffer.from(state.digest()).toString(encoding),
      };
      return hash;
    },
  };
}
