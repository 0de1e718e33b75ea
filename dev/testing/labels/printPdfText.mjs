// Reads a PDF from stdin and prints its pages as the JSON of `PdfPage[]`.
import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  const texts = items
    .filter(item => item.str.trim() !== '')
    .map(item => ({
      text: item.str,
      x: item.transform[4],
      baseline: height - item.transform[5],
      width: item.width,
      fontSize: item.transform[0],
    }));
  return { width, height, texts };
}

async function printPages() {
  const data = new Uint8Array(await buffer(process.stdin));
  const document = await getDocument({ data, verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pages.push(await readPage(await document.getPage(pageNumber)));
  }
  console.log(JSON.stringify(pages));
}

printPages();
