// Files that esbuild embeds; scripts/reader/buildReader.ts sets their loaders.

declare module '*.wasm' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module '*.traineddata.gz' {
  const base64: string;
  export default base64;
}

declare module 'tesseract.js/dist/worker.min.js' {
  const source: string;
  export default source;
}

declare module 'tesseract.js-core/*.wasm.js' {
  const source: string;
  export default source;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
