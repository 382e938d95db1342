// The error bits that most responses share. A command with its own layout declares it itself.
export const NO_ERROR = 0;
export const INVALID_OBJECT = 0x01;
export const INVALID_PARAMETER = 0x02;
export const OTHER_ERROR = 0x10;
