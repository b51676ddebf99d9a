/** The `jsc` shell has no TextDecoder. This stand-in reads ASCII, and is slower than WebKit's. */
export const TEXT_DECODER = `var TextDecoder = class {
  decode(codes) {
    const parts = [];
    for (let i = 0; i < codes.length; i += 8192) {
      parts.push(String.fromCharCode.apply(null, codes.subarray(i, i + 8192)));
    }
    return parts.join('');
  }
}`;
