import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Asset } from 'expo-asset';

import { PIXELS_PER_POINT } from '../../src/reports/page/paperSize';
import type { PaperSize, PdfPrinter } from '../../src/services/pdfPrinter';
import { encodeBase64 } from './memoryFileStorage';

const RASTER_SCALE = 2;
const JPEG_QUALITY = 0.8;

async function fetchBytes(uri: string) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

async function rasterizeHtml(html: string, paperSize: PaperSize): Promise<HTMLCanvasElement> {
  const width = Math.floor(paperSize.width * PIXELS_PER_POINT);
  const height = Math.floor(paperSize.height * PIXELS_PER_POINT);
  const { documentElement } = new DOMParser().parseFromString(html, 'text/html');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(documentElement)}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * RASTER_SCALE;
  canvas.height = height * RASTER_SCALE;
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** Returns a one-page PDF that shows `canvas`, as a string with one character per byte. */
function encodeImagePdf(canvas: HTMLCanvasElement, { width, height }: PaperSize): string {
  const jpeg = atob(canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace(/^.*,/, ''));
  const drawing = `${width} 0 0 ${height} 0 0 cm /Page Do`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents 4 0 R /Resources << /XObject << /Page 5 0 R >> >> >>`,
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    `<< /Subtype /Image /Width ${canvas.width} /Height ${canvas.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /Length ${jpeg.length} >>\nstream\n${jpeg}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** A page cannot print to a file by itself, so this PDF holds a picture of the report instead of its text. */
export function createBrowserPdfPrinter(): PdfPrinter {
  return {
    loadFonts: async () => ({
      regular: encodeBase64(await fetchBytes(Asset.fromModule(Figtree_400Regular).uri)),
      semibold: encodeBase64(await fetchBytes(Asset.fromModule(Figtree_600SemiBold).uri)),
    }),
    async renderPdf(html, paperSize) {
      const canvas = await rasterizeHtml(html, paperSize);
      return `data:application/pdf;base64,${btoa(encodeImagePdf(canvas, paperSize))}`;
    },
    async printFile(uri) {
      window.open(URL.createObjectURL(new Blob([await fetchBytes(uri)], { type: 'application/pdf' })));
    },
  };
}
