import firebaseConfig from '../firebase.json';
import { CODE_ALPHABET, INVITE_CODE_LENGTH } from './codes';
import { ADDRESS_GUESS_RATE_LIMIT, DAY_MS } from './limits';
import { REGION } from './region';

it('lets one address guess less than one of 100,000 valid codes in a month', () => {
  const { maxCount, windowMs } = ADDRESS_GUESS_RATE_LIMIT;
  const guessCount = maxCount * ((31 * DAY_MS) / windowMs + 1);

  expect((guessCount * 100_000) / CODE_ALPHABET.length ** INVITE_CODE_LENGTH).toBeLessThan(1);
});

it("creates the Firestore database in the functions' region", () => {
  expect(firebaseConfig.firestore.location).toBe(REGION);
});
