const FILE_SCHEME = 'file://';

export function toFileUri(filePath: string): string {
  return FILE_SCHEME + filePath.split('/').map(encodeURIComponent).join('/');
}

/** Returns the path of a `file://` URI. A `content://` URI is returned as it is. */
export function toFilePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}
