/** Phones have a TextEncoder, and the `jsc` and `hermes` shells do not. */
export const TEXT_ENCODER = `function TextEncoder() {
  this.encode = (text) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
}`;
