import type { ReportFile } from '../src/services';

/** Resolves to null when the user closes the picker. */
export async function waitForPicker<Handle>(
  picker: Promise<Handle>,
): Promise<Handle | null> {
  try {
    return await picker;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return null;
    }
    throw error;
  }
}

export async function saveReport({
  fileName,
  text,
}: ReportFile): Promise<boolean> {
  const handle = await waitForPicker(
    showSaveFilePicker({
      suggestedName: fileName,
      types: [{ accept: { 'text/markdown': ['.md'] } }],
    }),
  );
  if (!handle) {
    return false;
  }
  const stream = await handle.createWritable();
  await stream.write(text);
  await stream.close();
  return true;
}
