/** Sent as a key beside the text, so that each reader sees it in their own language. */
export const QUICK_REPLIES = [
  'imHere',
  'onMyWay',
  'late5',
  'late10',
  'whereAreYou',
  'yes',
  'no',
  'thanks',
] as const;

export type QuickReply = (typeof QUICK_REPLIES)[number];
