/** Opens the browser's file chooser. Resolves with no files if the user cancels. */
export function pickFiles(accept: string, multiple = false): Promise<File[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept, multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function downloadFile(fileName: string, uri: string): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = uri;
  link.click();
}
