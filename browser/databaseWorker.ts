import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { DatabaseName } from '../src/services/sql';
import { createWasmDatabase } from './wasmDatabase';

// Synchronous file handles exist only in a worker. They are exclusive, so a
// second window fails to open the pool and cannot damage the files.
async function openFilePool() {
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({ name: 'pilcrow' });
}

const filePool = openFilePool();

const workerApi = {
  async openDatabase(name: DatabaseName) {
    const { OpfsSAHPoolDb } = await filePool;
    return proxy(createWasmDatabase(new OpfsSAHPoolDb(`/${name}.sqlite`)));
  },
  async deleteDatabase(name: DatabaseName) {
    (await filePool).unlink(`/${name}.sqlite`);
  },
};

export type DatabaseWorkerApi = typeof workerApi;

expose(workerApi);
