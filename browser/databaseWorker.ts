import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';
import type { DatabaseName } from '../src/services/sql';
import { createWasmDatabase } from './wasmDatabase';

const sqliteModule = initializeSqlite();

// By default, a pool that fails to open deletes its files and never retries.
const POOL_OPTIONS = {
  name: 'pilcrow',
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};

/** Every call resolves to the same pool. Its file handles exist only in a worker. */
async function openFilePool() {
  return (await sqliteModule).installOpfsSAHPoolVfs(POOL_OPTIONS);
}

const workerApi = {
  async openDatabase(name: DatabaseName) {
    const { OpfsSAHPoolDb } = await openFilePool();
    return proxy(createWasmDatabase(new OpfsSAHPoolDb(`/${name}.sqlite`)));
  },
  async deleteDatabase(name: DatabaseName) {
    (await openFilePool()).unlink(`/${name}.sqlite`);
  },
};

export type DatabaseWorkerApi = typeof workerApi;

expose(workerApi);
