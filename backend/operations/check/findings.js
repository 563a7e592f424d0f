// What a check gives back. A note is a choice or a doubt, and only a fault fails the command.
export const fine = (text) => ({ level: 'ok', text });
export const note = (text, cure) => ({ level: 'note', text, cure });
export const fault = (text, cure) => ({ level: 'FAULT', text, cure });
