const ASCII_CODE_COUNT = 128;

/** The characters above ASCII. TextDecoder has neither code page. */
const UPPER_HALVES = {
  437: 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0',
  850: 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00ad±‗¾¶§÷¸°¨·¹³²■\u00a0',
};

/** Returns a decoder, with TextDecoder's `decode`, for DOS code page 437 or 850; otherwise null. */
export function createDosDecoder(codePage) {
  const upperHalf = UPPER_HALVES[codePage];
  if (!upperHalf) return null;
  const decodeByte = (byte) =>
    byte < ASCII_CODE_COUNT ? String.fromCharCode(byte) : upperHalf[byte - ASCII_CODE_COUNT];
  return { decode: (bytes) => Array.from(bytes, decodeByte).join('') };
}
