const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 20;

/** Counts code points after trimming, as PATCH /me does. */
export function isValidNickname(nickname: string): boolean {
  const { length } = [...nickname.trim()];
  return length >= MIN_NICKNAME_LENGTH && length <= MAX_NICKNAME_LENGTH;
}
