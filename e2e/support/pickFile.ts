import type { App } from './app';

/** Presses `buttonName` and answers the file chooser with a JSON file that holds `content`. */
export async function pickFile(app: App, buttonName: string, content: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: content });
}
