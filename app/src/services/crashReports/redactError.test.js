import { AppError } from '../../domain/AppError';
import { redactError } from './redactError';

test("keeps an engine error's message and stack frames", () => {
  const report = redactError(new TypeError("Cannot read property 'widthM' of null"), []);
  expect(report.message).toBe("Cannot read property 'widthM' of null");
  expect(report.stack).toContain('redactError.test.js');
});

test.each([
  ['a position', new RangeError('Invalid lat=48.1173 lon=-1,6778'), /48\.1|6778/],
  ['a geohash', new TypeError("Cannot read property 'gbwc9z8kp' of undefined"), /gbwc/],
  ['tile numbers', new RangeError('No tile 18/139082/90964'), /139082|90964/],
  ['a field name', new TypeError('müller (north) is not a function'), /müller/i],
  ['a quoted value', new TypeError('Unknown name "Brook Side"'), /Brook/],
  ["an AppError's values", new AppError('fields.nameTaken', 'name=Brook Side'), /Brook/],
  ['the text of any other error', new Error('Bad cell gbwc9z8\n    at Brook Side'), /gbwc|Brook/],
  ['a thrown value', { lat: 48.1173 }, /48\.1/],
])('removes %s', (description, error, privatePattern) => {
  expect(JSON.stringify(redactError(error, ['Müller (North)']))).not.toMatch(privatePattern);
});

test("fits the server's length limits", () => {
  const error = new TypeError('x'.repeat(9000));
  error.stack = '    at frame\n'.repeat(9000);
  const { message, stack } = redactError(error, []);
  expect([message.length, stack.length]).toEqual([500, 4000]);
});
