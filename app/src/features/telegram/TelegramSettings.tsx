export function TelegramSettings() {
  return null;
}
