import { Buffer } from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type { ReportFile } from '..';

const MIME_TYPE = 'text/markdown';

/**
 * Android passes the message as UTF-16 through a 1 MB Binder buffer, more than
 * once, and fails the share on overflow. A longer report goes as the file only.
 */
const MAX_MESSAGE_LENGTH = 100_000;

/** The library writes the data URL to a temporary file named `fileName`. */
export async function shareReport({
  fileName,
  text,
}: ReportFile): Promise<void> {
  const base64Text = Buffer.from(text, 'utf8').toString('base64');
  await Share.open({
    message: text.length <= MAX_MESSAGE_LENGTH ? text : undefined,
    // With `url` and `filename`, Android appends a second extension.
    urls: [`data:${MIME_TYPE};base64,${base64Text}`],
    filenames: [fileName.replaceAll('/', '-')],
    type: MIME_TYPE,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
