import type { CoreServices, SqlConnection, SqlValue } from '@/platform/services';

/** One run of the app on a device's storage. Once it is killed, none of its writes reaches that storage. */
export class AppProcess {
  isKilled = false;
  /** The process is killed in place of the storage write that follows this many. */
  remainingWriteCount = Infinity;
  readonly services: CoreServices;

  constructor(storage: CoreServices) {
    const { secrets, files } = storage;
    this.services = {
      ...storage,
      openDatabase: async () => this.guardConnection(await storage.openDatabase()),
      secrets: {
        ...secrets,
        setItem: this.guardWrite(secrets.setItem),
        deleteItem: this.guardWrite(secrets.deleteItem),
      },
      files: {
        ...files,
        saveImage: this.guardWrite(files.saveImage),
        deleteImage: this.guardWrite(files.deleteImage),
        deleteAllFiles: this.guardWrite(files.deleteAllFiles),
      },
      reportError: (error) => {
        if (!this.isKilled) storage.reportError(error);
      },
    };
  }

  private guardWrite<Arguments extends unknown[], Result>(
    write: (...args: Arguments) => Result,
  ): typeof write {
    return (...args) => {
      this.isKilled ||= this.remainingWriteCount === 0;
      if (this.isKilled) throw new Error('the app process was killed');
      this.remainingWriteCount -= 1;
      return write(...args);
    };
  }

  /** A rollback still runs after the kill, as SQLite's own recovery would at the next start. */
  private guardQuery<Rows>(query: (sql: string, parameters: SqlValue[]) => Rows): typeof query {
    const guardedQuery = this.guardWrite(query);
    return (sql, parameters) => (/^(select|rollback)/i.test(sql) ? query : guardedQuery)(sql, parameters);
  }

  private guardConnection({ queryObjects, queryArrays, erase }: SqlConnection): SqlConnection {
    return {
      queryObjects: this.guardQuery(queryObjects),
      queryArrays: this.guardQuery(queryArrays),
      erase: this.guardWrite(erase),
    };
  }
}
