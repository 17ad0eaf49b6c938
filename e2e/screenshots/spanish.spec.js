// Dialogs, errors and replies keep the language that they were created in, so SCREENSHOT_LOCALE
// does not translate them.
import { test } from '@playwright/test';

import { locateButton, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureState } from './capture';

test.use({ locale: 'es-MX' });

test('an error, a dialog and a reply on a Spanish phone', async ({ page }) => {
  await signIn(page, await registerOwner(), '/setup');
  await locateButton(page, /^Horario/).click();
  await locateButton(page, 'Guardar').click();
  await captureState(page, 'spanish-errors');

  await locateButton(page, /^Todos los días/).click();
  await locateButton(page, 'Atrás').click();
  await captureState(page, 'spanish-dialog');

  await locateButton(page, 'Seguir editando').click();
  await locateButton(page, 'Guardar').click();
  await locateButton(page, '¿Cuál es su horario?').click();
  await locateButton(page, 'Ahora, conecta un canal').waitFor();
  await captureState(page, 'spanish-reply');
});
