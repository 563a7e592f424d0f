/** Two nicknames that would be read as one have the same key, whatever their case or spacing. */
export const nicknameKey = (nickname) =>
  nickname
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\uFE0F]/gu, '')
    .toUpperCase()
    .toLowerCase();
