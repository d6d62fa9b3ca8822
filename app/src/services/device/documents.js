import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

const CSV_MIME_TYPE = 'text/csv';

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
};
