// expo-file-system in memory. A folder maps to null, a file to its content.
const entries = new Map();

class Entry {
  constructor(...parts) {
    this.uri = parts.map(part => (part.uri ?? part).replace(/\/$/, '')).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get exists() {
    return entries.has(this.uri);
  }
  delete() {
    if (!entries.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of entries.keys()) if (uri.startsWith(`${this.uri}/`)) entries.delete(uri);
  }
}

class Directory extends Entry {
  create() {
    entries.set(this.uri, null);
  }
  list() {
    return [...entries]
      .filter(([uri]) => uri.slice(0, uri.lastIndexOf('/')) === this.uri)
      .map(([uri, content]) => (content === null ? new Directory(uri) : new File(uri)));
  }
}

class File extends Entry {
  get content() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return entries.get(this.uri);
  }
  get size() {
    return entries.get(this.uri)?.length ?? 0;
  }
  create() {
    this.write('');
  }
  write(content) {
    entries.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    return new Uint8Array(this.content);
  }
  async text() {
    return this.content.toString();
  }
  async copy(target) {
    (target instanceof Directory ? new File(target, this.name) : target).write(this.content);
  }
}

const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

module.exports = { Directory, File, Paths };
