/** Presses `button` and answers its file chooser with a CSV file of `lines`. */
export async function uploadCsv(button, lines, name = 'bookings.csv') {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
