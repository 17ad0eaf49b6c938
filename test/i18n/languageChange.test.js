import { renderHook, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { http, HttpResponse } from 'msw';

import { api } from '../../src/api/generated/endpoints';
import { useLocaleSync } from '../../src/hooks/useLocaleSync';
import { i18n } from '../../src/i18n';
import { sessionStarted } from '../../src/redux/sessionSlice';
import { createStore } from '../../src/redux/store';
import { buildApiUrl, server } from '../support/api';
import { createFakeServices } from '../support/fakes/services';
import { createToken } from '../support/token';

const { getLocaleOptions } = api.endpoints;

function renderEnglishApp() {
  const store = createStore(createFakeServices());
  store.dispatch(sessionStarted({ token: createToken() }));
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'US' }]);
  const { rerender } = renderHook(() => useLocaleSync(store.dispatch));

  function switchPhoneToSpanish() {
    getLocales.mockReturnValue([{ languageCode: 'es', regionCode: 'MX' }]);
    rerender();
  }

  return { store, switchPhoneToSpanish };
}

test("a change of the phone's language changes the texts", () => {
  const { switchPhoneToSpanish } = renderEnglishApp();

  switchPhoneToSpanish();

  expect(i18n.t('actions.save')).toBe('Guardar');
});

test("a change of the phone's language refetches responses in the new locale", async () => {
  server.use(
    http.get(buildApiUrl('/locale-options'), ({ request }) =>
      HttpResponse.json({ locale: request.headers.get('Accept-Language') }),
    ),
  );
  const { store, switchPhoneToSpanish } = renderEnglishApp();
  await store.dispatch(getLocaleOptions.initiate());

  switchPhoneToSpanish();

  await waitFor(() =>
    expect(getLocaleOptions.select()(store.getState()).data).toEqual({ locale: 'es-MX' }),
  );
});
