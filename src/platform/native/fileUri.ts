const FILE_SCHEME = 'file://';

/** Returns the percent-encoded `file://` URI of `path`. */
export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the plain path of a `file://` URI, and any other `source` unchanged. */
export function convertUriToPath(source: string): string {
  return source.startsWith(FILE_SCHEME)
    ? decodeURIComponent(source.slice(FILE_SCHEME.length))
    : source;
}
