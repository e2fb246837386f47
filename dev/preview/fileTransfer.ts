import type { FileTransfer } from '../../src/adapters/fileTransfer';

export const previewFileTransfer: FileTransfer = {
  async uploadFile({ url, file, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await fetch(file.uri, { signal })).blob(), file.name);
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    return new Promise((resolve, reject) => {
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`No response from url=${url}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
