// A stand-in for the part of expo-file-system that the app uses, written from its documentation.

/** Content by URI. */
export const files = new Map<string, string>();

export const Paths = { document: "file:///documents", cache: "file:///cache" };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    for (const file of this.list()) file.delete();
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")));
  }

  textSync() {
    return files.get(this.uri);
  }

  write(content: string) {
    files.set(this.uri, content);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  move(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(files.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }
}
