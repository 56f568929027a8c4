import { FolderAccessError } from '../src/services/folderAccess';
import type { TestServices } from './createServices';

const MOCK_NAMES = [
  'hashText',
  'shareReport',
  'pickReport',
  'openUrl',
  'copyText',
] as const;

/**
 * Calls `onCall` before each provider call, SQL statement and other service
 * call. `callName` identifies it, and `onCall` throws `error` to make it fail.
 */
export function interceptServiceCalls(
  services: TestServices,
  onCall: (error: Error, callName: string) => void,
) {
  services.folderAccess.beforeCall = ({ method, relPath }) =>
    onCall(
      new FolderAccessError('READ_FAILED', relPath),
      `${method} "${relPath}"`,
    );
  services.databases.beforeStatement = (name, sql) =>
    onCall(new Error('SQLITE_IOERR: disk I/O error'), `${name}: ${sql}`);
  for (const name of MOCK_NAMES) {
    const mock: jest.Mock = services[name];
    const implementation = mock.getMockImplementation()!;
    mock.mockImplementation(async (...parameters) => {
      onCall(new Error(`${name} failed`), name);
      return implementation(...parameters);
    });
  }
}
