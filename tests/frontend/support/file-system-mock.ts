// The part of expo-file-system that the app uses, in memory.

/** Contents by URI. */
export const files = new Map();

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    for (const uri of this.listUris()) files.delete(uri);
  }

  private listUris() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

export class File {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  create() {
    files.set(this.uri, '');
  }

  write(contents) {
    files.set(this.uri, contents);
  }
}

export const Paths = { cache: { uri: 'file:///cache' } };
