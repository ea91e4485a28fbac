export function ChatConnection() {
  return null;
}
