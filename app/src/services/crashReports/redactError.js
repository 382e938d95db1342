import { AppError } from '../../domain/AppError';

const MAX_NAME_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 500;
const MAX_STACK_LENGTH = 4000;
const REDACTION = '<redacted>';

/** The engine words these messages from identifiers; any other message may quote farm data. */
const ENGINE_ERROR_NAMES = ['RangeError', 'ReferenceError', 'TypeError'];
/** Quoted text, decimal numbers, and long words with a digit, such as geohashes and tile numbers. */
const VALUE_PATTERN = /"[^"]*"|-?\d+[.,]\d+|\b(?=\w*\d)\w{4,}/g;
const STACK_FRAME_PATTERN = /^\s+at /;

const escapePattern = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

function redactMessage(error, privateNames) {
  if (error instanceof AppError) return error.code;
  if (!ENGINE_ERROR_NAMES.includes(error.name)) return '';
  const longestFirst = [...privateNames].sort((first, second) => second.length - first.length);
  return longestFirst
    .reduce(
      (text, name) => text.replace(new RegExp(escapePattern(name), 'gi'), REDACTION),
      error.message,
    )
    .replace(VALUE_PATTERN, REDACTION);
}

function extractStackFrames(error) {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line)).join('\n');
}

/** Returns `{name, message, stack}` of a thrown value, free of positions and `privateNames`. */
export function redactError(error, privateNames) {
  if (!(error instanceof Error)) return { name: typeof error, message: '', stack: '' };
  return {
    name: error.name.slice(0, MAX_NAME_LENGTH),
    message: redactMessage(error, privateNames).slice(0, MAX_MESSAGE_LENGTH),
    stack: extractStackFrames(error).slice(0, MAX_STACK_LENGTH),
  };
}
