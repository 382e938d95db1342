import { Alignment, alignWithin, intersectBoxes } from './boxes';

const SOFT_HYPHEN = '\u00ad';
const SOFT_HYPHENS = /\u00ad/g;
const LINE_BREAK = /\r\n|\r|\n/;
const CONTROL_CHARACTERS = /[^\r\n\u0020-\u007e\u00a0-\uffff]/g;

/** Removes what a terminal does not display: control characters and everything after a NUL. */
export function extractDisplayedText(text) {
  return text.split('\0', 1)[0].replace(CONTROL_CHARACTERS, '');
}

/** Finds where the line that begins at `start` ends, and where the next line begins. */
function findLineEnd(characters, start, columnCount, wrapsOnHyphen) {
  let breakPoint = null;
  let usedColumnCount = 0;
  for (let index = start; index < characters.length; index++) {
    const character = characters[index];
    const isFull = usedColumnCount === columnCount;
    if (character === SOFT_HYPHEN) {
      if (!isFull && usedColumnCount > 0) breakPoint = { end: index, suffix: '-' };
      continue;
    }
    if (character === ' ' && index > start) breakPoint = { end: index, suffix: '' };
    if (isFull) return breakPoint ?? { end: index, suffix: '' };
    if (character === '-' && wrapsOnHyphen) breakPoint = { end: index + 1, suffix: '' };
    usedColumnCount++;
  }
  return { end: characters.length, suffix: '' };
}

function wrapParagraph(paragraph, columnCount, wrapsOnHyphen) {
  const characters = Array.from(paragraph);
  const lines = [];
  let start = 0;
  do {
    const { end, suffix } = findLineEnd(characters, start, columnCount, wrapsOnHyphen);
    lines.push(characters.slice(start, end).join('') + suffix);
    start = end;
    while (characters[start] === ' ' || characters[start] === SOFT_HYPHEN) start++;
  } while (start < characters.length);
  return lines;
}

function trimLine(line, alignment) {
  if (alignment === Alignment.MIDDLE) return line.replace(/^ +/, '').trimEnd();
  return line.trimEnd();
}

/** Splits `text` at its line breaks and, if `isWrapped`, into lines of at most `columnCount`. */
export function breakLines(text, { columnCount, isWrapped, wrapsOnHyphen }) {
  const paragraphs = extractDisplayedText(text).split(LINE_BREAK);
  const lines = isWrapped
    ? paragraphs.flatMap((paragraph) =>
        wrapParagraph(paragraph, Math.max(1, columnCount), wrapsOnHyphen),
      )
    : paragraphs;
  return lines.map((line) => line.replace(SOFT_HYPHENS, ''));
}

/** Drops the characters of a line that lie wholly outside `clip`. */
function clipLine({ characters, x, y }, { cellWidth, cellHeight }, clip) {
  const lineBox = { x, y, width: characters.length * cellWidth, height: cellHeight };
  const visible = intersectBoxes(lineBox, clip);
  if (!visible) return [];
  const firstIndex = Math.floor((visible.x - x) / cellWidth);
  const endIndex = Math.ceil((visible.x + visible.width - x) / cellWidth);
  return {
    characters: characters.slice(firstIndex, endIndex),
    x: x + firstIndex * cellWidth,
    y,
    width: (endIndex - firstIndex) * cellWidth,
    height: cellHeight,
  };
}

/**
 * Places `text` in a `width` x `height` box of fixed cells. Returns the lines that show within
 * `clip`, each `{characters, x, y, width, height}`. Padding spaces do not shift justified text.
 */
export function layOutText(text, font, options) {
  const { width, height, justification = 0, isWrapped, wrapsOnHyphen } = options;
  const clip = options.clip ?? { x: 0, y: 0, width, height };
  const horizontalAlignment = justification & 0x03;
  const columnCount = Math.floor(width / font.cellWidth);
  const lines = breakLines(text, { columnCount, isWrapped, wrapsOnHyphen });
  const top = alignWithin(height, lines.length * font.cellHeight, (justification >> 2) & 0x03);
  return lines.flatMap((line, lineIndex) => {
    const characters = Array.from(trimLine(line, horizontalAlignment));
    const x = alignWithin(width, characters.length * font.cellWidth, horizontalAlignment);
    return clipLine({ characters, x, y: top + lineIndex * font.cellHeight }, font, clip);
  });
}
