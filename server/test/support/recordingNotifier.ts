export function createRecordingNotifier() {
  const messages = [];
  return {
    messages,
    sendMessage: (address, message) => {
      messages.push({ address, ...message });
      return Promise.resolve({ status: 'sent' });
    },
  };
}
