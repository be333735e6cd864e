/** React Native streams a multipart field that has a `uri`; the DOM types do not declare that. */
export function createFormPart(uri: string, name: string, type: string): Blob {
  return { uri, name, type } as unknown as Blob;
}
