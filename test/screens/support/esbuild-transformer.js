import { transformSync } from 'esbuild';

/** Converts an already compiled ES module to CommonJS, in a fraction of the time that Babel takes. */
export default {
  process: (source) => ({ code: transformSync(source, { format: 'cjs' }).code }),
};
