import { estimateTextWidth } from '../../charts/textWidth';
import { BODY_FONT_SIZE } from './pageStyles';

/** `estimateTextWidth` is an upper bound, made for chart labels. Running text is about this share of it. */
const PROSE_WIDTH_RATIO = 0.86;
/** CJK characters and emoji are about twice as wide as a Latin letter. */
const WIDE_CHARACTER = /[^\u0000-\u2E7F]/gu;
const MAX_NOTE_LINE_COUNT = 7;
const LINE_SEPARATOR = ' / ';

export function estimateProseWidth(text: string, fontSize = BODY_FONT_SIZE): number {
  return estimateTextWidth(text.replace(WIDE_CHARACTER, 'xx'), fontSize) * PROSE_WIDTH_RATIO;
}

export function estimateLineCount(text: string, width: number): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(estimateProseWidth(line) / width)), 0);
}

/** Fits `text` to `width` with an ellipsis in the middle, which keeps a food's brand and its flavour. */
export function shortenText(text: string, width: number): string {
  const characters = [...text];
  let shortenedText = text;
  for (let keptCount = Math.floor(characters.length / 2); keptCount > 0; keptCount -= 1) {
    if (estimateProseWidth(shortenedText) <= width) break;
    shortenedText = `${characters.slice(0, keptCount).join('')}…${characters.slice(-keptCount).join('')}`;
  }
  return shortenedText;
}

/** Keeps the line breaks of `note` if the page has room for them, and otherwise shows each as a slash. */
export function fitNote(note: string, width: number): string {
  const text = note.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');
  return estimateLineCount(text, width) <= MAX_NOTE_LINE_COUNT
    ? text
    : text.split(/\s*\n\s*/).join(LINE_SEPARATOR);
}
