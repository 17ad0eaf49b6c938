import { act, screen } from '@testing-library/react-native';

import { ExportFooter } from '../../src/screens/report/components/ExportFooter';
import { buildApiUrl, pressButton, renderComponent } from '../support';

const EXPORT_LABEL = 'Export contacts (.xlsx)';

async function startPendingExport() {
  const { user, services, store } = await renderComponent(<ExportFooter />);
  const download = {};
  services.fileSharing.downloadFile.mockImplementationOnce(
    (request) =>
      new Promise((resolve, reject) => Object.assign(download, request, { resolve, reject })),
  );
  await pressButton(user, EXPORT_LABEL);
  return { user, store, download, shareFile: services.fileSharing.shareFile };
}

test("the workbook is downloaded with the owner's token and shared", async () => {
  const { store, download, shareFile } = await startPendingExport();

  await act(async () => download.resolve('file:///contacts.xlsx'));

  expect(download).toMatchObject({
    url: buildApiUrl('/contacts/export'),
    headers: { Authorization: `Bearer ${store.getState().session.token}` },
    fileName: expect.stringMatching(/^contacts-\d{4}-\d\d-\d\d\.xlsx$/),
  });
  expect(shareFile).toHaveBeenCalledWith('file:///contacts.xlsx', expect.anything());
});

test('progress has a percentage once the first bytes arrive', async () => {
  const { download } = await startPendingExport();
  expect(screen.getByLabelText('Preparing your file…')).toBeOnTheScreen();

  await act(async () => download.onProgress(0.4));

  expect(screen.getByLabelText('Downloading · 40%')).toBeOnTheScreen();
});

test('a cancelled download is not shared even if it completes', async () => {
  const { user, download, shareFile } = await startPendingExport();

  await pressButton(user, 'Cancel');
  await act(async () => download.resolve('file:///contacts.xlsx'));

  expect(download.signal.aborted).toBe(true);
  expect(shareFile).not.toHaveBeenCalled();
  expect(screen.getByText(EXPORT_LABEL)).toBeOnTheScreen();
});

test('a failed download can be retried', async () => {
  const { user, download, shareFile } = await startPendingExport();
  await act(async () => download.reject({ status: null }));
  await screen.findByText(/Couldn’t download the file/);

  await pressButton(user, 'Retry');

  expect(shareFile).toHaveBeenCalledTimes(1);
});
