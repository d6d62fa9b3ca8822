import { getDocumentAsync } from 'expo-document-picker';

/** The picker runs in a browser. A download stands in for the share sheet. */
export const documents = {
  async pickCsvFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, sizeBytes: size, formDataPart: file };
  },

  async shareCsvFile({ fileName, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
