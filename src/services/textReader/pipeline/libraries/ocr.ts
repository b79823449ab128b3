/** Entry point of `ocr.js`: tesseract.js with its engine and our model embedded. */
import { createScheduler, createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import coreSource from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js' with { type: 'text' };
import workerSource from 'tesseract.js/dist/worker.min.js' with { type: 'text' };

import languageData from './payroll.traineddata.gz';

// iOS lets a page on `file:` neither fetch a file nor start a worker from one. The worker is
// therefore a Blob that already holds the engine, and the model is a `data:` URL whose `#` turns
// the file name that tesseract.js appends into a fragment.
const workerPath = URL.createObjectURL(
  new Blob([coreSource, '\n', workerSource], { type: 'text/javascript' }),
);
const langPath = `data:application/gzip;base64,${languageData}#`;

async function startWorker(): Promise<Worker> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    // tesseract.js reports a failure to load the model only to `errorHandler`.
    createWorker('payroll', OEM.LSTM_ONLY, {
      workerPath,
      workerBlobURL: false,
      langPath,
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.RAW_LINE, tessedit_do_invert: '0' });
  return worker;
}

window.readerLibraries.ocr = {
  async startScheduler(workerCount) {
    const scheduler = createScheduler();
    const workers = await Promise.all(Array.from({ length: workerCount }, startWorker));
    workers.forEach((worker) => scheduler.addWorker(worker));
    return scheduler;
  },
};
