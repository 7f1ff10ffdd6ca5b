/** A fake of both the bot and the push service. */
export function createRecordingNotifier() {
  const messages = [];
  return {
    messages,
    sendMessage: (address, message) => {
      messages.push({ address, ...message });
      return Promise.resolve({ status: 'sent' });
    },
    sendMessages: (pushes) => {
      messages.push(...pushes.map(({ token, message }) => ({ address: token, ...message })));
      return Promise.resolve(pushes.map(() => ({ status: 'accepted' })));
    },
  };
}
