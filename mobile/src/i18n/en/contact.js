export const contact = {
  call: { label: 'Call', named: 'Call {{nickname}}', failed: 'This device cannot make calls' },
  text: { label: 'Text', named: 'Text {{nickname}}', failed: 'This device cannot send texts' },
  directions: { label: 'Directions', failed: 'This device has no maps app' },
};
