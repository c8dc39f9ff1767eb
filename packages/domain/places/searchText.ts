const KATAKANA_OFFSET = 0x60;

const ACCENT_OR_APOSTROPHE = /[\u0300-\u036f]|['`\u02bb\u02bc\u2018\u2019]/g;
const HIRAGANA = /[\u3041-\u3096]/g;
// Spaces and punctuation of ASCII, Latin-1, the general block and the CJK blocks, except line feed.
const SEPARATOR =
  /[\0-\t\v-/:-@[-`{-\u00bf\u2000-\u206f\u2212\u3000-\u3004\u3008-\u3020\u30a0\u30fb]+/g;

// Latin letters that NFKD leaves intact, then ヴァ to バ and so on: both spell the V sound.
// NFKD splits the voicing mark U+3099 from its kana.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ウ\u3099ァ: "ハ\u3099",
  ウ\u3099ィ: "ヒ\u3099",
  ウ\u3099ェ: "ヘ\u3099",
  ウ\u3099ォ: "ホ\u3099",
  ウ\u3099: "フ\u3099",
};
const REPLACEABLE_LETTER = new RegExp(Object.keys(LETTER_REPLACEMENTS).join("|"), "g");

/**
 * Folds case, accents, width and kana, and turns each run of punctuation into one space.
 * Line feeds are kept, so that many names can be normalized in one call.
 */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE, "")
    .replace(HIRAGANA, (letter) => String.fromCharCode(letter.charCodeAt(0) + KATAKANA_OFFSET))
    .replace(REPLACEABLE_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATOR, " ");
}

export function listWords(text: string): string[] {
  return normalizeText(text).split(/\s/).filter(Boolean);
}

/** Keys have no spaces, so "Hongkong" equals "Hong Kong". */
export function toSearchKey(text: string): string {
  return listWords(text).join("");
}

const ALTERNATIVE_SPELLING = /[äöüøÄÖÜØ]|\b(?:Saint|Sankt|St)\b/g;

/** Returns `name` and, when it has one, its other spelling: Muenchen, St for Saint, Saint for St. */
export function listSpellings(name: string): string[] {
  const alternative = name.replace(ALTERNATIVE_SPELLING, (match) => {
    if (match.length === 1) {
      return `${match}e`;
    }
    return match === "St" ? "Saint" : "St";
  });
  return alternative === name ? [name] : [name, alternative];
}
