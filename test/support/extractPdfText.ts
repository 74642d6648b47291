import PDFParser from 'pdf2json';

/** Returns the text runs of every page in drawing order, separated by single spaces. */
export function extractPdfText(pdfBase64: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const parser = new PDFParser();
    parser.on('pdfParser_dataError', cause => reject(new Error('Invalid PDF', { cause })));
    parser.on('pdfParser_dataReady', ({ Pages: pages }) => {
      const runs = pages.flatMap(page => page.Texts).flatMap(text => text.R.map(run => run.T));
      resolve(runs.join(' ').replace(/\s+/g, ' '));
    });
    parser.parseBuffer(Buffer.from(pdfBase64, 'base64'));
  });
}
