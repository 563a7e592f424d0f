// Hermes has no Intl.Segmenter, and the app and the server must count alike. One character is a flag, or a code point
// with the accents, skin tone, tags and joined emoji that follow it.
const CHARACTER =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200d\p{Extended_Pictographic})*/gu;

/** The longest emoji takes 15 UTF-16 units. */
export const MOST_UNITS_PER_CHARACTER = 16;

/** The length of a text as a person would count it. */
export const countCharacters = (value) => value.match(CHARACTER)?.length ?? 0;

// Controls, spaces with no width, and the direction marks that come along when a name is pasted.
const UNSEEN = /(?![\s\0])\p{Cc}|[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202d\u2060-\u2069]/gu;
// Hangul fillers are letters, and the empty Braille cell and the null notehead are symbols, yet none draws anything.
const DRAWS_SOMETHING = /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800\u{1d159}]/u;

/** A name on one line, with nothing in it that cannot be seen. One that looks blank becomes empty. */
export const tidyName = (value) =>
  DRAWS_SOMETHING.test(value) ? value.replace(UNSEEN, '').replace(/\s+/g, ' ').trim() : '';

/** A right-to-left override would also turn round the sentence that follows a name. */
export const reversesText = (value) => value.includes('\u202e');
