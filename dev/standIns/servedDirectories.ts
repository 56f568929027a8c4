import { FolderAccessError } from '../../src/services/folderAccess';

export interface ServedDirectory {
  name: string;
  rootPath: string;
}

export async function listServedDirectories(): Promise<ServedDirectory[]> {
  return (await (await fetch('/directories')).json()) as ServedDirectory[];
}

export function getServedUrl(
  action: 'list' | 'stat' | 'read',
  name: string,
  relPath: string,
): string {
  return `/directories/${action}?${new URLSearchParams({ name, relPath }).toString()}`;
}

export async function fetchServed(
  action: 'list' | 'stat' | 'read',
  name: string,
  relPath: string,
): Promise<Response> {
  const response = await fetch(getServedUrl(action, name, relPath)).catch(
    () => undefined,
  );
  if (!response?.ok) {
    throw new FolderAccessError(
      response?.status === 404 ? 'NOT_FOUND' : 'READ_FAILED',
      relPath,
    );
  }
  return response;
}
