import { getDocumentAsync } from 'expo-document-picker';

function downloadFile(fileName, content, type) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

/** The picker runs in a browser. A download stands in for the share sheet. */
export const documents = {
  async pickCsvFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ name, size, file }] = assets;
    return { name, sizeBytes: size, formDataPart: file };
  },

  async shareCsvFile({ fileName, bytes }) {
    downloadFile(fileName, bytes, 'text/csv');
  },

  /** A page cannot write a PDF, so this downloads the document that a phone would print. */
  async sharePdfFile({ fileName, html }) {
    downloadFile(`${fileName}.html`, html, 'text/html');
  },
};
