function getTargetRoute({ type, id, messageId }) {
  switch (type) {
    case 'conversation':
      return { name: 'Chat', params: { conversationId: id, ...(messageId && { messageId }) } };
    case 'order':
      return { name: 'Order', params: { orderId: id } };
    case 'appointment':
      return { name: 'Appointment', params: { appointmentId: id } };
    case 'comment':
      return { name: 'CommentReply', params: { commentId: id } };
    case 'channel':
      return { name: 'Channel', params: { channelId: id } };
    case 'account':
      return { name: 'Account' };
    default:
      // A newer server can send a type that this version of the app has no screen for.
      return { name: 'Alerts' };
  }
}

/** Opens the screen that an alert or its push is about. */
export function openAlertTarget(navigation, target) {
  const { name, params } = getTargetRoute(target);
  navigation.navigate(name, params, { pop: true });
}
