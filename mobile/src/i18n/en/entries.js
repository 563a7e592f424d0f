export const entries = {
  dateOf: '{{label}}: date',
  timeOf: '{{label}}: time',
};
