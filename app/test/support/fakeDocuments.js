/** A documents adapter whose picker returns one small file. */
export function createFakeDocuments() {
  const file = new File(['Date,Description'], 'import.csv', { type: 'text/csv' });
  return {
    pickCsvFile: jest.fn(async () => ({
      name: 'flat_export.csv',
      sizeBytes: file.size,
      formDataPart: file,
    })),
    shareCsvFile: jest.fn(async () => {}),
    sharePdfFile: jest.fn(async () => {}),
  };
}
