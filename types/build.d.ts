// What `npm run generate` writes to build/.

declare module '@/build/kernels.wasm' {
  /** Only in scripts that esbuild bundles. */
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module '@/build/engine-worker' {
  const source: string;
  export default source;
}

declare module '@/build/engine-page' {
  const html: string;
  export default html;
}
