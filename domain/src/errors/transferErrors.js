export const TRANSFER_ERRORS = {
  import_not_utf8: { status: 400, message: 'file is not UTF-8 text' },
  import_format_invalid: {
    status: 400,
    message: 'file needs a header and rows of date, description, category, cost, currency, people',
  },
  import_quotes_invalid: { status: 400, message: 'A quote on details.lineNumber is malformed' },
  import_date_ambiguous: {
    status: 400,
    message: 'The file does not determine the field order of details.value on details.lineNumber',
  },
  import_amount_ambiguous: {
    status: 400,
    message: 'The file does not determine the decimal mark of details.value on details.lineNumber',
  },
  import_too_many_rows: { status: 413, message: 'file has more than details.maxRowCount rows' },
  import_too_many_shares: {
    status: 413,
    message: 'The rows of file have more than details.maxCount payers or shares in total',
  },
  import_too_many_people: {
    status: 413,
    message: 'file has more than details.maxPersonCount person columns',
  },
  import_person_unknown: {
    status: 400,
    message: 'memberMapping has the key details.name, which is not a person of the file',
  },
  import_member_repeated: { status: 400, message: 'memberMapping repeats a member id' },
};
