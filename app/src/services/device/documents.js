import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

const CSV_MIME_TYPE = 'text/csv';

// A4, in points. Only iOS reads `margins`; Android takes them from the document's @page rule.
const PDF_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };
// Without a zoom, Android prints at the phone's own font size.
const PDF_TEXT_ZOOM_PERCENT = 100;

// Android's providers label a .csv file as text/csv, text/comma-separated-values or, for a download
// or an attachment, whatever its sender declared. The server checks the content.
const ACCEPTED_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const documents = {
  /** Resolves `{ name, sizeBytes, formDataPart }`, or null when the user cancels. */
  async pickCsvFile() {
    const { canceled, assets } = await getDocumentAsync({ type: ACCEPTED_MIME_TYPES });
    if (canceled) return null;
    // `uri` is a copy in the app's cache, so it stays readable for each upload.
    const [{ uri, name, size }] = assets;
    return {
      name,
      sizeBytes: size,
      formDataPart: { uri, name: 'import.csv', type: CSV_MIME_TYPE },
    };
  },

  /** Opens the system share sheet. On Android its file provider serves only the cache directory. */
  async shareCsvFile({ fileName, bytes }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await Share.open({ url: file.uri, type: CSV_MIME_TYPE, failOnCancel: false });
  },

  /** Prints `html` and shares it. expo-print gives the file a random name, so it is moved first. */
  async sharePdfFile({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PDF_PAGE, textZoom: PDF_TEXT_ZOOM_PERCENT });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await Share.open({ url: file.uri, type: 'application/pdf', failOnCancel: false });
  },
};
