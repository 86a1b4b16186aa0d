import type { PickedFile, PickedImage, PickerService } from '@/platform/services';

import { createBlobFile } from './files';
import { showSystemDialog } from './system-dialog';

interface Sample {
  title: string;
  file: File;
  url: string;
}

const CONTACTS = [
  { name: 'Dechen Choden', phones: ['+975 17 65 43 21'] },
  { name: 'Jigme Namgyel', phones: ['+91 98765 43210', '77 11 22 33'] },
  { name: 'Rajesh Agarwal', phones: ['+91 98320 12345'] },
];

function toPickedFile(file: File): PickedFile {
  return { ...createBlobFile([file], file.name, file.type), byteCount: file.size };
}

async function toPickedImage(file: File): Promise<PickedImage> {
  const { width, height } = await createImageBitmap(file).catch(() => ({ width: 0, height: 0 }));
  return { ...toPickedFile(file), width, height };
}

async function fetchSamples(): Promise<Sample[]> {
  const entries: { fileName: string; title: string }[] = await (await fetch('/samples/index.json')).json();
  return Promise.all(
    entries.map(async ({ fileName, title }) => {
      const blob = await (await fetch(`/samples/${fileName}`)).blob();
      return { title, file: new File([blob], fileName, { type: blob.type }), url: URL.createObjectURL(blob) };
    }),
  );
}

/** Fetched at start, so that the library still offers them once the browser is offline. */
const loadedSamples = fetchSamples().catch(() => []);

export const browserPickerService: PickerService = {
  pickImages: async (selectionLimit) => {
    const samples = await loadedSamples;
    const files = await showSystemDialog<File[]>('Photo library', (close) => (
      <>
        <div className="samples">
          {samples.map(({ title, file, url }) => (
            <button key={file.name} name={file.name} onClick={() => close([file])}>
              <img src={url} alt="" />
              {title}
            </button>
          ))}
        </div>
        <label>
          Choose a file
          <input
            type="file"
            multiple={selectionLimit > 1}
            onChange={(event) => close([...(event.target.files ?? [])])}
          />
        </label>
      </>
    ));
    return Promise.all((files ?? []).slice(0, selectionLimit).map(toPickedImage));
  },

  pickDocument: async () => {
    const file = await showSystemDialog<File | undefined>('Files', (close) => (
      <label>
        Choose a file
        <input type="file" onChange={(event) => close(event.target.files?.[0])} />
      </label>
    ));
    return file ? toPickedFile(file) : null;
  },

  pickContact: async () => {
    const pickedContact = await showSystemDialog<(typeof CONTACTS)[number]>('Contacts', (close) => (
      <div className="samples">
        {CONTACTS.map((contact) => (
          <button key={contact.name} onClick={() => close(contact)}>
            {contact.name}
          </button>
        ))}
      </div>
    ));
    return pickedContact ? { outcome: 'picked', ...pickedContact } : { outcome: 'cancelled' };
  },
};
