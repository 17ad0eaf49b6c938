import { runPython } from './python';

// With data_only, a formula has no value, so a name that became a formula would read as null.
const READ_ROWS_SCRIPT = `
import json, sys, openpyxl
header, *rows = openpyxl.load_workbook(open(sys.argv[1], "rb"), data_only=True).active.values
print(json.dumps([dict(zip(header, row)) for row in rows], default=str))
`;

/** Returns the rows of an .xlsx file as objects whose keys are the header's cells. */
export async function readWorkbookRows(filePath) {
  return JSON.parse(await runPython('-c', READ_ROWS_SCRIPT, filePath));
}
