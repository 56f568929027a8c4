import { FolderAccessError } from '../folderAccess';

/** The picker offers every file, and a video read as text would exhaust memory. */
const MAX_REPORT_SIZE_BYTES = 20 * 1024 * 1024;

export function assertReportSize(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_REPORT_SIZE_BYTES) {
    throw new FolderAccessError('READ_FAILED', name, {
      cause: new RangeError(
        `sizeBytes ${sizeBytes} exceeds ${MAX_REPORT_SIZE_BYTES}`,
      ),
    });
  }
}
