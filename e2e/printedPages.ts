import type { Page } from '@playwright/test';

/** Android lays A4 out 794 CSS pixels wide. WebKit uses 1.25 pixels a point, which is 744. */
export const PRINT_SCALES = { android: 1, ios: 794 / 744 };

export async function countPrintedPages(
  page: Page,
  html: string,
  pdfOptions: { scale?: number; path?: string } = {},
): Promise<number> {
  await page.setContent(html);
  const pdf = await page.pdf({ format: 'A4', ...pdfOptions });
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
}
