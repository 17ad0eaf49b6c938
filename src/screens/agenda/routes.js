export const tabRoute = {
  name: 'Agenda',
  getComponent: () => require('./AgendaScreen').AgendaScreen,
  path: 'agenda',
};

export const stackRoutes = [
  {
    name: 'NewAppointment',
    getComponent: () => require('./NewAppointmentScreen').NewAppointmentScreen,
    path: 'appointments/new',
  },
  {
    name: 'Appointment',
    getComponent: () => require('./AppointmentScreen').AppointmentScreen,
    path: 'appointments/:appointmentId',
    getId: ({ params }) => params.appointmentId,
  },
  {
    name: 'Reschedule',
    getComponent: () => require('./RescheduleScreen').RescheduleScreen,
    path: 'appointments/:appointmentId/time',
  },
  {
    name: 'AppointmentNote',
    getComponent: () => require('./AppointmentNoteScreen').AppointmentNoteScreen,
    path: 'appointments/:appointmentId/note',
  },
  {
    name: 'NewService',
    getComponent: () => require('./ServiceScreen').NewServiceScreen,
    path: 'services/new',
  },
  {
    name: 'Service',
    getComponent: () => require('./ServiceScreen').ServiceScreen,
    path: 'services/:serviceId',
    getId: ({ params }) => params.serviceId,
  },
  {
    name: 'DayHours',
    getComponent: () => require('./DayHoursScreen').DayHoursScreen,
    path: { path: 'availability/:weekday([0-6])', parse: { weekday: Number } },
  },
  {
    name: 'TimeOff',
    getComponent: () => require('./TimeOffScreen').TimeOffScreen,
    path: 'availability/time-off',
  },
];
