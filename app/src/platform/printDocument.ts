import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };

/** Opens the share sheet with a PDF on a phone, and the print dialog in a browser. */
export async function printDocument(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
