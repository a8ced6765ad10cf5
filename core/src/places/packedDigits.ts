// Digits are the characters from "#" to "[" and "]" to "~": none needs escaping in a string.
const BASE = 91;
const FIRST_DIGIT = 35;
const BACKSLASH = 92;

/** A number that is not negative, rounded and written in `width` characters. */
export function pack(value: number, width: number): string {
  let digits = '';
  for (let rest = Math.round(value); digits.length < width; rest = Math.floor(rest / BASE)) {
    const code = FIRST_DIGIT + (rest % BASE);
    digits = String.fromCharCode(code < BACKSLASH ? code : code + 1) + digits;
  }
  return digits;
}

export function unpack(text: string, start: number, width: number): number {
  let value = 0;
  for (let at = start; at < start + width; at++) {
    const code = text.charCodeAt(at);
    value = value * BASE + code - FIRST_DIGIT - (code > BACKSLASH ? 1 : 0);
  }
  return value;
}
