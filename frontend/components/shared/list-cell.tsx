/** FlashList's default cell, since VoiceOver and TalkBack order rows by their position. */
export const ListCell = undefined;
