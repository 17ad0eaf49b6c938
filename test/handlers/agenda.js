import { http, HttpResponse } from 'msw';

import { buildApiUrl, createPageResponse } from '../support/api';
import { buildAppointment, buildService } from '../support/commerceFactories';
import { createRecordHandlers } from '../support/recordHandlers';

/** The stored records. They are reset before each test. */
export const agenda = {};

function addDetailFields(appointment) {
  const canConfirm = appointment.status === 'pending_payment';
  const isOpen = canConfirm || appointment.status === 'confirmed';
  return { canConfirm, canCancel: isOpen, canReschedule: isOpen, ...appointment };
}

export function createHandlers() {
  Object.assign(agenda, {
    appointments: [],
    services: [],
    slotDays: [],
    timeOff: [],
    availability: { items: [], minimumNoticeMinutes: 0 },
  });
  const createListHandler = (path, collectionName) =>
    http.get(buildApiUrl(path), ({ request }) =>
      createPageResponse(request, agenda[collectionName]),
    );

  return [
    createListHandler('/appointments', 'appointments'),
    createListHandler('/appointments/:id/slots', 'slotDays'),
    createListHandler('/services', 'services'),
    createListHandler('/services/:id/slots', 'slotDays'),
    createListHandler('/time-off', 'timeOff'),
    http.get(buildApiUrl('/appointments/days'), () => HttpResponse.json({ items: [] })),
    http.get(buildApiUrl('/availability'), () => HttpResponse.json(agenda.availability)),
    http.put(buildApiUrl('/availability'), async ({ request }) =>
      HttpResponse.json(Object.assign(agenda.availability, await request.json())),
    ),
    ...createRecordHandlers(
      '/appointments',
      agenda.appointments,
      buildAppointment,
      addDetailFields,
    ),
    ...createRecordHandlers('/services', agenda.services, buildService),
    ...createRecordHandlers('/time-off', agenda.timeOff, (period) => ({
      ...period,
      appointmentCount: agenda.appointments.length,
    })),
  ];
}
