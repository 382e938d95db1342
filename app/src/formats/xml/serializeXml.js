import { XMLBuilder } from 'fast-xml-parser';
import { strToU8 } from 'fflate';

import { concatenateChunks } from '../concatenateChunks';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const LINES_PER_CHUNK = 500;
const INDENT = '  ';

const builder = new XMLBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

const buildEmptyTag = ({ tag, attributes }) =>
  builder.build([{ [tag]: [], ':@': attributes }]).trim();

/** Serializes a `{tag, attributes, children}` tree to UTF-8 bytes, a tag at a time and in slices. */
export async function serializeXml(root, slicer) {
  const chunks = [];
  let lines = [DECLARATION];
  const pending = [{ element: root, nextChildIndex: -1 }];

  while (pending.length > 0) {
    const frame = pending[pending.length - 1];
    const { tag, children } = frame.element;
    const indent = INDENT.repeat(pending.length - 1);
    const childIndex = frame.nextChildIndex++;
    if (children.length === 0) {
      lines.push(indent + buildEmptyTag(pending.pop().element));
    } else if (childIndex < 0) {
      lines.push(indent + buildEmptyTag(frame.element).replace(/\/>$/, '>'));
    } else if (childIndex < children.length) {
      pending.push({ element: children[childIndex], nextChildIndex: -1 });
    } else {
      lines.push(`${indent}</${tag}>`);
      pending.pop();
    }
    if (lines.length < LINES_PER_CHUNK && pending.length > 0) continue;
    chunks.push(strToU8(`${lines.join('\n')}\n`));
    lines = [];
    await slicer.yieldIfDue();
  }
  return concatenateChunks(chunks, slicer);
}
