import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { Files, PickedFile } from '../services';
import { NativeAppFiles } from './specs/NativeAppFiles';

async function unlessCancelled<Choice>(dialog: Promise<Choice[]>): Promise<Choice | null> {
  try {
    const [choice] = await dialog;
    return choice;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

function pickedFile({ uri, size, ...document }: DocumentPickerResponse): PickedFile {
  const name = document.name ?? 'file';
  // Android refuses to upload a part with no type, and knows none for an Anki package.
  const type = document.type ?? 'application/octet-stream';
  return {
    name,
    size,
    readText: async () => (await fetch(uri)).text(),
    appendTo: (form, field) => form.append(field, { uri, name, type }),
  };
}

export const files: Files = {
  async pick() {
    const document = await unlessCancelled(pick());
    return document && pickedFile(document);
  },

  async save(name, json) {
    try {
      const source = await NativeAppFiles.writeExport(name, json);
      const saved = await unlessCancelled(
        saveDocuments({
          sourceUris: [source],
          fileName: name,
          mimeType: 'application/json',
          copy: true,
        }),
      );
      if (saved?.error) throw new Error(saved.error);
      return saved !== null;
    } finally {
      await NativeAppFiles.removeExports();
    }
  },
};
