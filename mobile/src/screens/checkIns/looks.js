export const KIND_LOOKS = {
  help: { icon: 'alert-circle', tone: 'danger' },
  pickUp: { icon: 'car', tone: 'caution' },
  request: { icon: 'hand-left', tone: 'accent' },
  here: { icon: 'location', tone: 'good' },
};
