import { expect, test } from '@playwright/test';

import { locateButton, locateField, locateText } from './support/app';
import { registerOwner } from './support/owner';

test.use({ locale: 'es-MX' });

test('an owner whose phone is in Spanish reads the app and the server in Spanish', async ({
  page,
}) => {
  const { email, password } = await registerOwner();
  await page.goto('/');

  await test.step("read the server's refusal", async () => {
    await locateField(page, 'Correo').fill(email);
    await locateField(page, 'Contraseña').fill('incorrect password');
    await locateButton(page, 'Iniciar sesión').click();
    await expect(page.getByText(/correo o (la )?contraseña/i)).toBeVisible();
  });

  await test.step("read the business's language and time zone", async () => {
    await locateField(page, 'Contraseña').fill(password);
    await locateButton(page, 'Iniciar sesión').click();
    await page.getByRole('tab', { name: 'Más' }).click();
    await expect(locateText(page, 'Inglés')).toBeVisible();
    await expect(locateText(page, 'Nueva York')).toBeVisible();
  });
});
