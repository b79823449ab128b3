/** Serves the exported browser preview on the port given as the first argument. */
import { startPreviewServer } from './previewServer';

startPreviewServer(Number(process.argv[2]));
