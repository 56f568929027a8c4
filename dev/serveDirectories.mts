import { realpathSync } from 'node:fs';
import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Connect, Plugin } from 'vite';
import type { DirectoryEntry } from '../src/services/folderAccess';

async function describeEntry(filePath: string): Promise<DirectoryEntry> {
  const stats = await stat(filePath);
  return {
    name: path.basename(filePath),
    type: stats.isDirectory() ? 'directory' : 'file',
    sizeBytes: stats.size,
    modifiedAt: Math.round(stats.mtimeMs),
    availability: 'local',
  };
}

async function listEntries(directoryPath: string): Promise<DirectoryEntry[]> {
  const entries = await readdir(directoryPath, { withFileTypes: true });
  return Promise.all(
    entries
      .filter(entry => entry.isFile() || entry.isDirectory())
      .map(({ name }) => describeEntry(path.join(directoryPath, name))),
  );
}

/** Rejects for a path, or a symbolic link, that leads out of `rootPath`. */
async function resolveInside(
  rootPath: string,
  relPath: string,
): Promise<string> {
  const filePath = await realpath(path.join(rootPath, relPath));
  if (filePath !== rootPath && !filePath.startsWith(rootPath + path.sep)) {
    throw new Error(`relPath "${relPath}" is outside the served directory`);
  }
  return filePath;
}

/** Serves the directories read-only, by base name, under /directories. */
export function serveDirectories(directoryPaths: string[]): Plugin {
  const rootPaths = new Map(
    directoryPaths.map(directoryPath => [
      path.basename(directoryPath),
      realpathSync(directoryPath),
    ]),
  );

  async function readResponseBody({
    pathname,
    searchParams,
  }: URL): Promise<string | Buffer> {
    const rootPath = rootPaths.get(searchParams.get('name') ?? '');
    if (rootPath === undefined) {
      return JSON.stringify(
        [...rootPaths].map(([name, directoryPath]) => ({
          name,
          rootPath: directoryPath,
        })),
      );
    }
    const filePath = await resolveInside(
      rootPath,
      searchParams.get('relPath') ?? '',
    );
    if (pathname === '/read') {
      return readFile(filePath);
    }
    return JSON.stringify(
      await (pathname === '/list'
        ? listEntries(filePath)
        : describeEntry(filePath)),
    );
  }

  const handleRequest: Connect.SimpleHandleFunction = (request, response) => {
    response.setHeader('Content-Type', 'application/octet-stream');
    readResponseBody(new URL(request.url ?? '/', 'http://localhost')).then(
      body => response.end(body),
      (error: NodeJS.ErrnoException) =>
        response.writeHead(error.code === 'ENOENT' ? 404 : 500).end(),
    );
  };

  return {
    name: 'serve-directories',
    configureServer: server =>
      void server.middlewares.use('/directories', handleRequest),
    configurePreviewServer: server =>
      void server.middlewares.use('/directories', handleRequest),
  };
}
