// The Cloud Functions are deployed on their own and so repeat this pattern.
const SERIAL_PATTERN = /^[A-Z0-9][A-Z0-9._-]{2,39}$/;

/** Returns the serial in the form that licenses hold, whatever case the label or gateway uses. */
export const normalizeSerial = (serial) => serial.trim().toUpperCase();

/** Tells whether typed text can be a gateway serial. */
export const isValidSerial = (serial) => SERIAL_PATTERN.test(normalizeSerial(serial));
