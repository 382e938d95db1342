import { TextDecoder } from '@kayahr/text-encoding';
import { XMLParser } from 'fast-xml-parser';

import { FileFormatError } from '../createIssueLog';

const CHUNK_BYTES = 32 * 1024;
const DECLARATION_BYTES = 200;
const BYTE_ORDER_MARKS = {
  '\xEF\xBB\xBF': 'utf-8',
  '\xFF\xFE': 'utf-16le',
  '\xFE\xFF': 'utf-16be',
};
const ATTRIBUTES_KEY = ':@';

// One comment, CDATA section, declaration or tag with the text before it. Groups: end tag slash,
// tag name, empty element slash.
const MARKUP_PATTERN =
  /[^<]*<(?:!--[^]*?-->|!\[CDATA\[[^]*?\]\]>|\?[^>]*>|!DOCTYPE[^>[]*>|(\/?)([^\s/<>!?]+)(?:\s+[^\s=/<>]+\s*=\s*(?:"[^"]*"|'[^']*'))*\s*(\/?)>)/y;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
});

/** XML states its encoding by a byte order mark or its declaration, and is UTF-8 otherwise. */
function readDeclaredEncoding(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTES));
  const mark = Object.keys(BYTE_ORDER_MARKS).find((candidate) => start.startsWith(candidate));
  const declared = /<\?xml[^>]*encoding\s*=\s*["']([^"']+)/i.exec(start)?.[1];
  // .NET declares UTF-16 for text that is then saved as UTF-8; real UTF-16 would not have matched.
  return BYTE_ORDER_MARKS[mark] ?? (declared && !/^utf-?16/i.test(declared) ? declared : 'utf-8');
}

function* decodeInChunks(bytes) {
  const encoding = readDeclaredEncoding(bytes);
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for (let end = CHUNK_BYTES; end - CHUNK_BYTES < bytes.length; end += CHUNK_BYTES) {
      const text = decoder.decode(bytes.subarray(end - CHUNK_BYTES, end), {
        stream: end < bytes.length,
      });
      yield { text, fraction: Math.min(1, end / bytes.length) };
    }
  } catch (error) {
    throw new FileFormatError('import.wrongEncoding', `Text is not ${encoding}: ${error.message}`, {
      encoding,
    });
  }
}

function createMalformedError(line) {
  return new FileFormatError('import.malformedXml', `XML is not well-formed at line ${line}`, {
    line,
  });
}

const countLineBreaks = (text) => text.split('\n').length - 1;

/** Follows the complete tags of `text` on the `openTags` stack; returns the length that they span. */
function scanTags(text, openTags, firstLine) {
  let scannedLength = 0;
  MARKUP_PATTERN.lastIndex = 0;
  for (let match = MARKUP_PATTERN.exec(text); match; match = MARKUP_PATTERN.exec(text)) {
    scannedLength = MARKUP_PATTERN.lastIndex;
    if (match[1] && openTags.pop() !== match[2]) {
      throw createMalformedError(firstLine + countLineBreaks(text.slice(0, scannedLength)));
    }
    if (match[2] && !match[1] && !match[3]) openTags.push(match[2]);
  }
  return scannedLength;
}

/** The first `continuedDepth` levels of `nodes` continue elements that an earlier piece began. */
function appendNodes(parent, nodes, continuedDepth) {
  let isContinuation = continuedDepth > 0;
  for (const node of nodes) {
    if ('#text' in node) continue;
    const tag = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY);
    if (!isContinuation)
      parent.children.push({ tag, attributes: node[ATTRIBUTES_KEY] ?? {}, children: [] });
    appendNodes(
      parent.children[parent.children.length - 1],
      node[tag],
      isContinuation ? continuedDepth - 1 : 0,
    );
    isContinuation = false;
  }
}

function parseChunk(chunk, firstLine) {
  try {
    return parser.parse(chunk);
  } catch {
    throw createMalformedError(firstLine);
  }
}

/**
 * Parses XML bytes into the root `{tag, attributes, children}`; text content is left out.
 * The parser blocks, and one element can be the whole file, so the document is cut between tags
 * and each piece is completed with the tags that are open at its ends.
 */
export async function parseXml(bytes, { slicer, onProgress }) {
  const tree = { children: [] };
  const openTags = [];
  let pendingText = '';
  let line = 1;

  for (const { text, fraction } of decodeInChunks(bytes)) {
    pendingText += text;
    const continuedDepth = openTags.length;
    const prefix = openTags.map((tag) => `<${tag}>`).join('');
    const body = pendingText.slice(0, scanTags(pendingText, openTags, line));
    const suffix = openTags
      .map((tag) => `</${tag}>`)
      .reverse()
      .join('');
    appendNodes(tree, parseChunk(prefix + body + suffix, line), continuedDepth);
    line += countLineBreaks(body);
    pendingText = pendingText.slice(body.length);
    if (pendingText.length > CHUNK_BYTES * 2) break;
    onProgress?.(fraction);
    await slicer.yieldIfDue();
  }

  if (openTags.length > 0 || tree.children.length === 0) {
    throw createMalformedError(line + countLineBreaks(pendingText.split('<', 1)[0]));
  }
  return tree.children[0];
}
