import { screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { agenda } from '../handlers/agenda';
import { shop } from '../handlers/orders';
import { fillField, pressButton, recordRequests, renderApp, renderScreen } from '../support';
import { buildAppointment, buildOrder, buildProduct } from '../support/commerceFactories';

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T10:00:00Z'));
  getLocales.mockReturnValue([{ languageCode: 'es', regionCode: 'AR' }]);
  getCalendars.mockReturnValue([{ timeZone: 'UTC', uses24hourClock: false }]);
});

function renderProduct() {
  shop.products.push(buildProduct({ price: '1200.50' }));
  return renderScreen('Product', { params: { productId: 'product-1' } });
}

test('the sign-in form reports errors in Spanish', async () => {
  const { user } = await renderApp({ session: null });

  await pressButton(user, 'Iniciar sesión');

  expect(await screen.findByText('Escribe tu correo.')).toBeOnTheScreen();
});

test("an order's total has the separators of the region", async () => {
  shop.orders.push(buildOrder({ total: '12345.50', currency: 'ARS' }));

  await renderScreen('Orders');

  expect(await screen.findByText('$ 12.345,50')).toBeOnTheScreen();
});

test.each([
  ['13:30', /hoy a la 1:30/],
  ['14:30', /hoy a las 2:30/],
])('the article of a deadline at %s agrees with the displayed hour', async (time, expected) => {
  shop.orders.push(buildOrder({ paymentDueAt: `2027-01-08T${time}:00Z` }));

  await renderScreen('Order', { params: { orderId: 'order-1' } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a price field shows a decimal comma', async () => {
  await renderProduct();

  expect(await screen.findByLabelText('Precio')).toHaveDisplayValue('1200,50');
});

test('a price shown with a decimal comma is saved unchanged', async () => {
  const requests = recordRequests('patch', '/products/:productId');
  const { user } = await renderProduct();
  await fillField(user, 'Nombre', 'Tarta de limón');

  await pressButton(user, 'Guardar');

  await screen.findByText('Guardado');
  expect(requests[0].body.price).toBe('1200.50');
});

test('the agenda names the days in Spanish', async () => {
  const period = { start: '2027-01-13T16:00:00Z', end: '2027-01-13T16:30:00Z' };
  agenda.appointments.push(buildAppointment(period));

  await renderScreen('Agenda');

  expect(await screen.findByText(/^Miércoles, 13/)).toBeOnTheScreen();
});
