import { View } from 'react-native';

import type { FilePicker, PickedFile } from '../src/adapters/filePicker';
import type { FileTransfer } from '../src/adapters/fileTransfer';
import type { PdfViewProps } from '../src/adapters/pdfView';
import type { VideoSurfaceProps } from '../src/adapters/videoSurface';

export function buildPickedFile(name: string, sizeBytes = 1000): PickedFile {
  return { uri: `file:///cache/${name}`, name, sizeBytes };
}

/** A picker in which the user chooses `files`, or cancels when there are none. */
export function createFakeFilePicker(...files: PickedFile[]): FilePicker {
  return {
    pickImages: async (maxCount) => files.slice(0, maxCount),
    pickDocument: async () => files[0] ?? null,
  };
}

/** Sends each upload through `fetch` with the JSON body `{fileName}`, so the fake API answers it. */
export function createFakeFileTransfer(fetch: (request: Request) => Promise<Response>) {
  return {
    async uploadFile({ url, file, headers }) {
      const response = await fetch(
        new Request(url, {
          method: 'POST',
          headers: { ...headers, 'Content-Type': 'application/json' },
          body: JSON.stringify({ fileName: file.name }),
        }),
      );
      return { status: response.status, body: await response.text() };
    },
    shareFile: jest.fn<Promise<void>, Parameters<FileTransfer['shareFile']>>(),
  } satisfies FileTransfer;
}

/** Tests read the props of `video-surface` and fire its events. */
export function FakeVideoSurface(props: VideoSurfaceProps) {
  return <View testID="video-surface" {...props} />;
}

/** Tests read the props of `pdf-view` and fire its events. */
export function FakePdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}
