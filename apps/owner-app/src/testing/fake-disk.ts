/** Stands in for expo-file-system: each file's bytes as Latin-1 text, by path. */
export const disk = new Map<string, string>();

export const Paths = { cache: 'cache', document: 'documents' };

export class Directory {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  private get paths() {
    return [...disk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.paths.length > 0;
  }
  create() {}
  delete() {
    for (const path of this.paths) disk.delete(path);
  }
}

export class File extends Directory {
  private get content() {
    const content = disk.get(this.uri);
    if (content === undefined) throw new Error(`No file at ${this.uri}`);
    return content;
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get size() {
    return this.content.length;
  }
  get parentDirectory() {
    return new Directory(...this.uri.split('/').slice(0, -1));
  }
  open() {
    return { readBytes: (count: number) => Buffer.from(this.content.slice(0, count), 'latin1'), close() {} };
  }
  write(bytes: Uint8Array) {
    disk.set(this.uri, Buffer.from(bytes).toString('latin1'));
  }
  async copy(to: File) {
    disk.set(to.uri, this.content);
  }
  async move(to: File) {
    await this.copy(to);
    this.delete();
    this.uri = to.uri;
  }
}
