import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

/** Each page's size, its text, and the pixel sizes of its pictures. */
export async function readPdf(bytes) {
  const { OPS } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const { fnArray, argsArray } = await page.getOperatorList();
    pages.push({
      width: Math.round(page.view[2]),
      text: items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : '')).join(''),
      images: argsArray
        .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, width, height]) => [width, height]),
    });
  }
  return pages;
}
