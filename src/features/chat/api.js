export function useUnreadChatCount() {
  return 0;
}
