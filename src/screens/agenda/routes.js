import { AgendaScreen } from './AgendaScreen';
import { AppointmentNoteScreen } from './AppointmentNoteScreen';
import { AppointmentScreen } from './AppointmentScreen';
import { DayHoursScreen } from './DayHoursScreen';
import { NewAppointmentScreen } from './NewAppointmentScreen';
import { RescheduleScreen } from './RescheduleScreen';
import { NewServiceScreen, ServiceScreen } from './ServiceScreen';
import { TimeOffScreen } from './TimeOffScreen';

export const tabRoute = { name: 'Agenda', component: AgendaScreen, path: 'agenda' };

export const stackRoutes = [
  { name: 'NewAppointment', component: NewAppointmentScreen, path: 'appointments/new' },
  {
    name: 'Appointment',
    component: AppointmentScreen,
    path: 'appointments/:appointmentId',
    getId: ({ params }) => params.appointmentId,
  },
  { name: 'Reschedule', component: RescheduleScreen, path: 'appointments/:appointmentId/time' },
  {
    name: 'AppointmentNote',
    component: AppointmentNoteScreen,
    path: 'appointments/:appointmentId/note',
  },
  { name: 'NewService', component: NewServiceScreen, path: 'services/new' },
  {
    name: 'Service',
    component: ServiceScreen,
    path: 'services/:serviceId',
    getId: ({ params }) => params.serviceId,
  },
  {
    name: 'DayHours',
    component: DayHoursScreen,
    path: { path: 'availability/:weekday([0-6])', parse: { weekday: Number } },
  },
  { name: 'TimeOff', component: TimeOffScreen, path: 'availability/time-off' },
];
