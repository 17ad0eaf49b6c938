export const polledTags = ['Appointments'];

export const handlers = {
  'appointment.updated': (_appointment, { invalidateTags }) => invalidateTags(['Appointments']),
};
