import { waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { ExportFooter } from '../../src/screens/report/components/ExportFooter';
import { alertStore } from '../handlers/alerts';
import { pressButton, recordRequests, renderComponent, renderScreen } from '../support';

beforeEach(() => getLocales.mockReturnValue([{ languageCode: 'es', regionCode: 'MX' }]));

test('the phone registers for pushes with a language code, without the region', async () => {
  await renderScreen('More');

  await waitFor(() => expect(alertStore.device.language).toBe('es'));
});

test('the alert feed is requested with a language code, without the region', async () => {
  const requests = recordRequests('get', '/alerts');

  await renderScreen('Alerts');

  await waitFor(() => expect(requests.at(-1).query.language).toBe('es'));
});

test("the contact export is requested in the app's locale", async () => {
  const { user, services } = await renderComponent(<ExportFooter />);

  await pressButton(user, /^Exportar contactos/);

  const [[{ headers }]] = services.fileSharing.downloadFile.mock.calls;
  expect(headers['Accept-Language']).toBe('es-MX');
});
