// In code points, after trimming. A group's name has the same limit as a tag's.
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
