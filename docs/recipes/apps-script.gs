/** Appends one row for each event to the first sheet of the spreadsheet. */
function doPost(request) {
  const press = JSON.parse(request.postData.contents);
  const [sheet] = SpreadsheetApp.openById('SPREADSHEET_ID').getSheets();
  const isDuplicate = sheet.getRange('A:A').createTextFinder(press.event_id).findNext() !== null;
  if (!isDuplicate) {
    const cells = [press.event_id, press.occurred_at, press.button_name, press.event];
    // The apostrophe keeps a name such as "=A1" from becoming a formula.
    sheet.appendRow(cells.map((cell) => `'${cell}`));
  }
  return ContentService.createTextOutput('ok');
}
