import type { Files, PickedFile } from '../../src/device/services';

function asPicked(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readText: () => file.text(),
    appendTo: (form, field) => form.append(field, file),
  };
}

export const browserFiles: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] ? asPicked(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  async save(name, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return true;
  },
};
